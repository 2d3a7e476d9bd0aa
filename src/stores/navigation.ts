import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { WordRange } from '../domain/readingText/format';

export type TabParams = {
  Library: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RouteParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With `focus`, the reader goes to those words and marks them. */
  Reader: { documentId: string; focus?: WordRange };
  /** Without `wordIndex`, it starts at the reading position. */
  SpeedReader: { documentId: string; wordIndex?: number };
  ArticleImport: { url?: string; source?: 'clipboard' } | undefined;
  Allowances: undefined;
  Premium: undefined;
  Voices: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
  Account: undefined;
  About: undefined;
  Legal: { topic: 'privacy' | 'terms' };
  Licences: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Route>;

/** Navigates from anywhere, sheets and stores included: `navigation.navigate('Premium')`. */
export const navigation = createNavigationContainerRef<RouteParams>();
