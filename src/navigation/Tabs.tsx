import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DockSpaceContext } from '../components/bottomInset';
import { AccountCard } from '../features/account/AccountCard';
import { CompanionSection } from '../features/companion/CompanionSection';
import { openAddSheet } from '../features/library/AddSheet';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { PremiumRow } from '../features/premium/PremiumRow';
import { BannerAd } from '../features/rewards/BannerAd';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StatsScreen } from '../features/stats/StatsScreen';
import { StreakButton } from '../features/stats/StreakButton';
import type { TabParams } from '../stores/navigation';
import { DOCK_SPACE, Dock } from './Dock';

const Tab = createBottomTabNavigator<TabParams>();

function LibraryTab(): ReactElement {
  return <LibraryScreen streak={<StreakButton />} banner={<BannerAd />} />;
}

function StatsTab(): ReactElement {
  return <StatsScreen banner={<BannerAd />} />;
}

function SettingsTab(): ReactElement {
  return <SettingsScreen account={<AccountCard />} premium={<PremiumRow />} companion={<CompanionSection />} />;
}

export function Tabs(): ReactElement {
  return (
    <DockSpaceContext value={DOCK_SPACE}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <Dock {...props} onAdd={openAddSheet} />}
      >
        <Tab.Screen name="Library" component={LibraryTab} />
        <Tab.Screen name="Stats" component={StatsTab} />
        <Tab.Screen name="Settings" component={SettingsTab} />
      </Tab.Navigator>
    </DockSpaceContext>
  );
}
