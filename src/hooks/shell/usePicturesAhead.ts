import { useEffect } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { keepPictures } from '@/sync/keepPictures';

export function usePicturesAhead(): void {
  const account = useAccount();
  const { pictures } = useServices();
  const { state } = useSession();

  useEffect(() => {
    const stop = keepPictures(account, pictures);
    // A sign-out removes the private pictures before this unmounts, and none may arrive after.
    const stopWatching = state.subscribe(({ user }) => {
      if (user?.account !== account) stop();
    });
    return () => {
      stopWatching();
      stop();
    };
  }, [account, pictures, state]);
}
