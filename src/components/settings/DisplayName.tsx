import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import { useProfile } from '@/hooks/useShown';
import { LIMITS } from '@/rules/limits';
import { displayNameSchema } from '@/rules/schemas/account';
import { IconButton } from '../IconButton';
import { Pencil } from '../icons';
import { PersonRow } from '../PersonRow';
import { TextDialog } from '../TextDialog';

/** The user's display name, and the way to change it. */
export function DisplayName({ detail }: { detail: string }): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const name = useProfile().display_name;
  const [editing, setEditing] = useState(false);

  return (
    <PersonRow name={name} detail={detail}>
      <IconButton
        bare
        icon={Pencil}
        label={t('settings.changeName')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <TextDialog
          title={t('settings.changeName')}
          body={t('settings.nameHint')}
          label={t('settings.name')}
          initialText={name}
          schema={displayNameSchema}
          limit={LIMITS.displayName}
          onSave={(display_name) => actions.me.changeSettings({ display_name })}
          onClose={() => setEditing(false)}
        />
      )}
    </PersonRow>
  );
}
