import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { MainTabBar, TABS } from '@/features/navigation';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      {TABS.map(({ key, label }) => (
        <Tabs.Screen key={key} name={key} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
