import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { usePoseView } from '@/hooks/poses/usePoseView';
import { Icon } from '../Icon';
import { ArrowLeftRight } from '../icons';

/** Fills its parent, and while on shows what is inside as from the other side. */
export function Mirror({
  on,
  children,
}: {
  on: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={{ flex: 1, transform: [{ scaleX: on ? -1 : 1 }] }}>
      {children}
    </View>
  );
}

export function MirrorButton({ poseId }: { poseId: string }): ReactElement {
  const { t } = useTranslation();
  const [{ mirrored }, changeView] = usePoseView(poseId);
  return (
    <Pressable
      role="checkbox"
      aria-checked={mirrored}
      aria-label={t('pose.mirror')}
      onPress={() => changeView({ mirrored: !mirrored })}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded border active:opacity-60',
        mirrored ? 'border-edge bg-fill' : 'border-line bg-panel'
      )}
    >
      <Icon of={ArrowLeftRight} tone={mirrored ? 'night' : 'ink'} />
    </Pressable>
  );
}
