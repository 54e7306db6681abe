import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BottomMenu } from '../../features/shell/MainMenu';
import { useWindowLayout } from '../../hooks/useWindowLayout';

/** On the web an inactive tab stays in the document, where the keyboard would still reach it. */
function TabVisibility({ children }: { children: ReactNode }): ReactElement {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export default function TabsLayout(): ReactElement {
  const { hasRail } = useWindowLayout();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabVisibility>{children}</TabVisibility>}
      tabBar={() => (hasRail ? null : <BottomMenu />)}
    />
  );
}
