import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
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
    </Stack.Navigator>
  );
}
