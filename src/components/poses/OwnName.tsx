import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import { useMissingProgress, usePoseName } from '@/hooks/poses/usePoses';
import { useShown, useTier } from '@/hooks/useShown';
import { usePaywall } from '@/navigation/paywall';
import { LIMITS } from '@/rules/limits';
import { canTrackProgress } from '@/rules/plans';
import type { Pose } from '@/rules/schemas/pose';
import { ownNameSchema } from '@/rules/schemas/progress';
import { ChevronRight, Lock, Pencil } from '../icons';
import { Row, Rows } from '../Rows';
import { TextDialog } from '../TextDialog';

/** What the user calls a pose, as their studio may. */
export function OwnName({ pose }: { pose: Pose }): ReactNode {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const { actions } = useAccount();
  const name = usePoseName(pose);
  const ownName = useShown(
    ({ progress }) => progress[pose.id]?.own_name ?? null
  );
  const allowed = canTrackProgress(useTier());
  const [editing, setEditing] = useState(false);
  if (useMissingProgress()) return null;

  return (
    <>
      <Rows>
        <Row
          icon={Pencil}
          label={t('pose.ownName')}
          value={ownName ?? undefined}
          hint={allowed ? ChevronRight : Lock}
          onPress={() =>
            allowed ? setEditing(true) : openPaywall({ lock: 'progress' })
          }
        />
      </Rows>
      {editing && (
        <TextDialog
          title={name}
          body={t('pose.ownNameHint')}
          label={t('pose.ownName')}
          initialText={ownName ?? ''}
          schema={ownNameSchema}
          limit={LIMITS.ownName}
          onSave={(text) =>
            actions.progress.change(pose.id, { own_name: text || null })
          }
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
