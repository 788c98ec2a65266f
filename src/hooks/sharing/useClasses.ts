import { useAccount } from '@/context/AccountContext';
import { i18n } from '@/i18n';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { Class } from '@/rules/schemas/class';
import { offerUndoOfDeletion, showFailure } from '@/session/toast';
import { useShown } from '../useShown';

interface Classes {
  classes: Class[];
  /** Runs an action that adds a class, or says that there is no room for one. */
  withRoom: (action: () => void) => void;
  removeWithUndo: (saved: Class) => void;
}

export function useClasses(): Classes {
  const { actions } = useAccount();
  const classes = useShown((shown) => shown.classes);

  return {
    classes,
    withRoom: (action) =>
      classes.length < LIMITS.classes
        ? action()
        : showFailure(new Refusal('too_many_classes')),
    removeWithUndo: (saved) =>
      offerUndoOfDeletion(
        i18n.t('classes.deleted'),
        actions.classes.remove(saved)
      ),
  };
}
