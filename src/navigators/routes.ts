import type { DogProfile } from '@doorstep/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Progress: undefined;
  /** `question` is sent on arrival; `sessionId` names the session that it is about. */
  Coach: { question?: string; sessionId?: string } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Terms: undefined;
  Privacy: undefined;
  /** The tabs, or Dog Setup while the account has no dog. */
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Account: undefined;
  DeleteAccount: undefined;
  AddDog: undefined;
  EditDog: { dogId: string };
  SessionReady: { dogId: string };
  SessionRunner: { sessionId: string };
  /** Takes a first log, or edits an existing one. */
  LogResult: { sessionId: string };
  SessionDetail: { sessionId: string };
  Paywall: undefined;
  Subscription: undefined;
  MonitorMode: undefined;
  ImportHistory: { dogId: string };
  Goal: { dogId: string };
  NeighborNote: { dogId: string };
  /** During setup the dog is not stored yet, so its profile is passed. */
  VetSummary: { dogId: string } | { profile: DogProfile };
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<
  TabRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
