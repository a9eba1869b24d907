import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AccountProvider } from '../hooks/useAccount';
import { useAuthSession } from '../hooks/useAuthSession';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { AddDogScreen } from '../screens/DogSetup/DogSetupScreens';
import { EditDogScreen } from '../screens/EditDog/EditDogScreen';
import { GoalScreen } from '../screens/Goal/GoalScreen';
import { ImportHistoryScreen } from '../screens/ImportHistory/ImportHistoryScreen';
import { PrivacyScreen } from '../screens/Legal/PrivacyScreen';
import { TermsScreen } from '../screens/Legal/TermsScreen';
import { LogResultScreen } from '../screens/LogResult/LogResultScreen';
import { MonitorModeScreen } from '../screens/MonitorMode/MonitorModeScreen';
import { NeighborNoteScreen } from '../screens/NeighborNote/NeighborNoteScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { SessionReadyScreen } from '../screens/Session/SessionReadyScreen';
import { SessionRunnerScreen } from '../screens/Session/SessionRunnerScreen';
import { SessionDetailScreen } from '../screens/SessionDetail/SessionDetailScreen';
import { SubscriptionScreen } from '../screens/Subscription/SubscriptionScreen';
import { VetSummaryScreen } from '../screens/VetSummary/VetSummaryScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { colors } from '../theme';
import { AccountEffects } from './AccountEffects';
import { HomeRoute } from './HomeRoute';
import { renderScreenLayout } from './renderScreenLayout';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    border: colors.cardBorder,
    text: colors.text,
  },
};

const legalScreens = (
  <Stack.Group>
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </Stack.Group>
);

function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      {legalScreens}
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Home" component={HomeRoute} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="AddDog" component={AddDogScreen} />
      <Stack.Screen name="EditDog" component={EditDogScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="NeighborNote" component={NeighborNoteScreen} />
      <Stack.Screen name="VetSummary" component={VetSummaryScreen} />
      <Stack.Group screenOptions={{ animation: 'fade_from_bottom' }}>
        <Stack.Screen name="SessionReady" component={SessionReadyScreen} />
        <Stack.Screen
          name="SessionRunner"
          component={SessionRunnerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="LogResult" component={LogResultScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen
          name="MonitorMode"
          component={MonitorModeScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Group>
      {legalScreens}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const { uid } = useAuthSession();
  // The key discards all screen and navigation state of the previous account.
  return (
    <NavigationContainer key={uid} theme={NAVIGATION_THEME}>
      {uid === undefined ? (
        <SignedOutStack />
      ) : (
        <AccountProvider uid={uid}>
          <SignedInStack />
          <AccountEffects />
        </AccountProvider>
      )}
    </NavigationContainer>
  );
}
