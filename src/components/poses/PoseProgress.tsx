import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMissingProgress } from '@/hooks/poses/usePoses';
import { WeakerSide } from '../log/WeakerSide';
import { NotLoaded } from '../NotLoaded';
import { Section } from '../Section';
import { NoteEditor } from './NoteEditor';
import { StatusPicker } from './StatusPicker';

/** The user's status, weaker side and note. None shows until the phone has them, lest typing replace a real note. */
export function PoseProgress({ poseId }: { poseId: string }): ReactElement {
  const { t } = useTranslation();
  const missing = useMissingProgress();
  if (missing)
    return (
      <Section title={t('pose.status')}>
        <NotLoaded query={missing} skeleton="rows" />
      </Section>
    );
  return (
    <>
      <StatusPicker poseId={poseId} />
      <WeakerSide poseId={poseId} />
      <NoteEditor poseId={poseId} />
    </>
  );
}
