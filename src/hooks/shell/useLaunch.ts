import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnectivity } from '@/session/connectivity';
import { useServices } from '@/context/ServicesContext';
import { openSession, type Session } from '@/session/session';
import { FONTS } from '@/theme/fonts';

/** Holds the splash until the fonts and the stored session are in. A fault goes to the error boundary. */
export function useLaunch(): Session | undefined {
  const services = useServices();
  const [launch, setLaunch] = useState<{
    session?: Session;
    fault?: unknown;
  }>();

  useEffect(() => {
    watchConnectivity();
    Promise.all([openSession(services, AsyncStorage), loadAsync(FONTS)]).then(
      ([session]) => setLaunch({ session }),
      (fault: unknown) => setLaunch({ fault })
    );
  }, [services]);

  useEffect(() => {
    if (!launch?.session) return undefined;
    hide();
    // Android can unmount the app and keep its JavaScript running.
    return launch.session.close;
  }, [launch]);

  if (launch?.fault) throw launch.fault;
  return launch?.session;
}
