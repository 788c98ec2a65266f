import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/context/SessionContext';

/** A link that leads nowhere opens the app as usual. */
export default function NotFoundScreen(): ReactElement {
  const { user } = useStore(useSession().state);
  return <Redirect href={user ? '/' : '/welcome'} />;
}
