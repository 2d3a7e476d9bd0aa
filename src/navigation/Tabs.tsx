import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DockSpaceContext } from '../components/bottomInset';
import { openAddSheet } from '../features/library/AddSheet';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabParams } from '../stores/navigation';
import { DOCK_SPACE, Dock } from './Dock';

const Tab = createBottomTabNavigator<TabParams>();

function LibraryTab(): ReactElement {
  return <LibraryScreen />;
}

function SettingsTab(): ReactElement {
  return <SettingsScreen />;
}

export function Tabs(): ReactElement {
  return (
    <DockSpaceContext value={DOCK_SPACE}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <Dock {...props} onAdd={openAddSheet} />}
      >
        <Tab.Screen name="Library" component={LibraryTab} />
        <Tab.Screen name="Settings" component={SettingsTab} />
      </Tab.Navigator>
    </DockSpaceContext>
  );
}
