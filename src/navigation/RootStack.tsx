import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../features/about/AboutScreen';
import { LegalScreen } from '../features/about/LegalScreen';
import { LicencesScreen } from '../features/about/LicencesScreen';
import { ArticleImportScreen } from '../features/article-import/ArticleImportScreen';
import { AddToLibraryBanner } from '../features/incoming-share/AddToLibraryBanner';
import { openAddSheet } from '../features/library/AddSheet';
import { AccountScreen } from '../features/account/AccountScreen';
import { ResetPasswordScreen } from '../features/account/ResetPasswordScreen';
import { SignInScreen } from '../features/account/SignInScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { PremiumScreen } from '../features/premium/PremiumScreen';
import { SpeedReaderScreen } from '../features/speed-reader/SpeedReaderScreen';
import { ReaderScreen } from '../features/reader/ReaderScreen';
import { AllowancesScreen } from '../features/rewards/AllowancesScreen';
import { VoicesScreen } from '../features/voices/VoicesScreen';
import type { RouteParams } from '../stores/navigation';
import { hasFinishedOnboarding } from '../stores/settings';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasFinishedOnboarding.useValue() ? (
        <Stack.Screen name="Tabs" component={Tabs} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="ArticleImport">
        {(props) => <ArticleImportScreen {...props} onAddPdf={openAddSheet} />}
      </Stack.Screen>
      <Stack.Screen name="SpeedReader" component={SpeedReaderScreen} />
      {/* A swipe from the edge turns the page, and must not also leave the screen. */}
      <Stack.Screen name="Reader" options={{ gestureEnabled: false }}>
        {(props) => (
          <ReaderScreen {...props} banner={<AddToLibraryBanner documentId={props.route.params.documentId} />} />
        )}
      </Stack.Screen>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Allowances" component={AllowancesScreen} />
      <Stack.Screen name="Premium" component={PremiumScreen} />
      <Stack.Screen name="Voices" component={VoicesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
