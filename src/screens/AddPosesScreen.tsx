import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { PoseBrowser } from '@/components/catalog/PoseBrowser';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { afterPickingPoses, goBack } from '@/navigation/routes';
import { usePosePicker } from '@/hooks/editor/usePosePicker';

/** The Catalog in multi-select. `room` is how many more poses the flow can take. */
export default function AddPosesScreen(): ReactElement {
  const { t } = useTranslation();
  const { room } = useLocalSearchParams<{ room: string }>();
  const { picked, toggle } = usePosePicker(Number(room));
  const count = picked.length;

  function add(): void {
    afterPickingPoses.deliver(picked);
    goBack();
  }

  return (
    <Screen
      placement="modal"
      footer={
        <Button
          label={
            count > 0 ? t('editor.addCount', { count }) : t('editor.pickPoses')
          }
          disabled={count === 0}
          onPress={add}
          className="flex-1"
        />
      }
    >
      <PoseBrowser
        header={(found) => (
          <Header exit="close" title={t('editor.addPoses')}>
            {found}
          </Header>
        )}
        onPress={toggle}
        picked={picked}
      />
    </Screen>
  );
}
