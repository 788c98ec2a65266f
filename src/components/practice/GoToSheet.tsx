import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Player } from '@/hooks/practice/player';
import { goTo, type Run } from '@/rules/practice/timeline';
import { Overlay } from '../Overlay';
import { SheetHeader } from '../SheetHeader';
import { StepChoice } from './StepChoice';

interface GoToSheetProps {
  player: Player;
  run: Run;
  onClose: () => void;
}

/** Not a BottomSheet, whose own scrolling would draw all of 200 steps at once. */
export function GoToSheet({
  player,
  run,
  onClose,
}: GoToSheetProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  function choose(index: number): void {
    player.apply((latest, now) => goTo(latest, now, index));
    onClose();
  }

  return (
    <Overlay title={t('practice.goTo')} onClose={onClose}>
      <View style={{ paddingBottom: bottom }} className="mt-4 flex-1 bg-ground">
        <SheetHeader title={t('practice.goTo')} onClose={onClose} />
        <StepChoice steps={run.steps} chosen={run.index} onChoose={choose} />
      </View>
    </Overlay>
  );
}
