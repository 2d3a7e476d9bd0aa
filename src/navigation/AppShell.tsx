import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { PortalHost } from '../components/Portal';
import { CompanionSheet } from '../features/companion/CompanionSheet';
import { DownloadSheet } from '../features/account/DownloadSheet';
import { receiveShares } from '../features/incoming-share/receiveShares';
import { AddSheet } from '../features/library/AddSheet';
import { ListenBar } from '../features/listen/ListenBar';
import { LimitSheet } from '../features/rewards/LimitSheet';
import { RewardedAd } from '../features/rewards/RewardedAd';
import { navigation } from '../stores/navigation';
import { useTheme } from '../theme/theme';
import { DOCK_SPACE } from './Dock';
import { RootStack } from './RootStack';
import { ToastHost } from './ToastHost';

/** The screens, and what is mounted once above them all. */
export function AppShell(): ReactElement {
  const { colors, isDark } = useTheme();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useEffect(() => (isNavigationReady ? receiveShares() : undefined), [isNavigationReady]);
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsNavigationReady(true)}>
      <PortalHost>
        <RootStack />
        <ListenBar dockSpace={DOCK_SPACE} />
        <AddSheet />
        <CompanionSheet />
        <DownloadSheet />
        <LimitSheet />
        <RewardedAd />
      </PortalHost>
      <ToastHost />
    </NavigationContainer>
  );
}
