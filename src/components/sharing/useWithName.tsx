import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import { useDismissal } from '@/hooks/useDismissal';
import { useProfile } from '@/hooks/useShown';
import { LIMITS } from '@/rules/limits';
import { displayNameSchema } from '@/rules/schemas/account';
import { firstCharacters } from '@/rules/text';
import { TextDialog } from '../TextDialog';

interface WithName {
  /** Runs an action that shows others the user's name. If that is still their address's start, it asks once first. */
  withName: (action: () => void) => void;
  /** The question, for the caller to render. */
  nameDialog: ReactNode;
}

export function useWithName(): WithName {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { display_name: name, email } = useProfile();
  const [wasAsked, noteAsked] = useDismissal('name-prompt');
  const [waiting, setWaiting] = useState<{ action: () => void }>();
  const isDefault =
    name === firstCharacters(email.replace(/@.*/, ''), LIMITS.displayName);
  // Until the profile has loaded, its name is empty and says nothing.
  const mustAsk = name !== '' && isDefault && !wasAsked;

  return {
    withName: (action) => (mustAsk ? setWaiting({ action }) : action()),
    nameDialog: waiting && (
      <TextDialog
        title={t('share.nameTitle')}
        body={t('share.nameBody')}
        label={t('settings.name')}
        initialText={name}
        schema={displayNameSchema}
        limit={LIMITS.displayName}
        onSave={(display_name) => {
          actions.me.changeSettings({ display_name });
          noteAsked();
          waiting.action();
        }}
        onClose={() => setWaiting(undefined)}
      />
    ),
  };
}
