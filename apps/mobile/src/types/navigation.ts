import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Train: undefined;
  Progress: undefined;
  Leaderboard: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Player: undefined;
  Summary: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Library: undefined;
  ExerciseDetail: { exerciseId: string };
  ExcludedExercises: undefined;
  Achievements: undefined;
  WorkoutEditor: { workoutId: string } | undefined;
  Paywall: undefined;
  SignIn: undefined;
  LeaderboardProfile: undefined;
  EditName: undefined;
  EditTiming: undefined;
  About: undefined;
  Credits: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export type RootScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Route
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
