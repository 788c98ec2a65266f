import { useStore } from 'zustand';
import { useSession } from '@/context/SessionContext';

/** Whether the named card was closed on this phone, and a way to close it for good. */
export function useDismissal(
  name: string
): [dismissed: boolean, dismiss: () => void] {
  const { preferences } = useSession();
  const dismissed = useStore(preferences.state, (state) =>
    state.dismissed.includes(name)
  );
  return [dismissed, () => preferences.dismiss(name)];
}
