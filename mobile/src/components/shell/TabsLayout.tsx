import { Redirect, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useOwner } from '@/stores/owner';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const admitted = useOwner((state) => state.admitted);
  if (!admitted) return <Redirect href="/sign-in" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
