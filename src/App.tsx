import '@/theme/global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/types';

// Named here, so that the release and dev entries find the same routes.
const routes = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
