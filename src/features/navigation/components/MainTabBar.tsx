import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, type TabBarItem } from '@/components/layout';

/** Each `key` is the name of a route in `(tabs)`. */
export const TABS: TabBarItem[] = [
  { key: 'index', label: 'Overview', icon: 'home-outline', selectedIcon: 'home' },
  { key: 'orders', label: 'Orders', icon: 'cart-outline', selectedIcon: 'cart' },
  { key: 'quotes', label: 'Quotes', icon: 'document-text-outline', selectedIcon: 'document-text' },
  { key: 'payments', label: 'Payments', icon: 'wallet-outline', selectedIcon: 'wallet' },
  { key: 'more', label: 'More', icon: 'grid-outline', selectedIcon: 'grid' },
];

export function MainTabBar({ state, emitter, navigateToTab }: BottomTabBarProps): ReactElement {
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) return;
    emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (name !== selectedName) navigateToTab(route.key);
  }

  return <TabBar items={TABS} selectedKey={selectedName} onSelect={selectTab} />;
}
