import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar, TABS } from '@/components/shell/TabBar';

/** Hidden tabs are frozen, so an edit re-renders only the tab in view. */
export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
