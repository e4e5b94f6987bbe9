import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';

import { useSignInStore } from '@/stores/signIn';

import { TabBar, type CenterAction, type Tab } from './TabBar';

interface RoleTabsProps {
  tabs: Tab[];
  centerAction?: CenterAction;
}

export function RoleTabs({ tabs, centerAction }: RoleTabsProps): ReactElement {
  useEffect(() => {
    const { pendingHref } = useSignInStore.getState();
    if (!pendingHref) return;
    useSignInStore.setState({ pendingHref: null });
    router.navigate(pendingHref);
  }, []);

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} centerAction={centerAction} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
