import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColor, useThemeName } from '@repless/ui';
import { useHasProfile } from '@/hooks/profile/useProfile';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { CreditsScreen } from '@/screens/about/CreditsScreen';
import { LegalScreen } from '@/screens/about/LegalScreen';
import { LeaderboardProfileScreen } from '@/screens/account/LeaderboardProfileScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { WorkoutEditorScreen } from '@/screens/editor/WorkoutEditorScreen';
import { ExerciseDetailScreen } from '@/screens/library/ExerciseDetailScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { PlayerScreen } from '@/screens/player/PlayerScreen';
import { ExcludedExercisesScreen } from '@/screens/preferences/ExcludedExercisesScreen';
import { AchievementsScreen } from '@/screens/progress/AchievementsScreen';
import { EditNameScreen } from '@/screens/settings/EditNameScreen';
import { EditTimingScreen } from '@/screens/settings/EditTimingScreen';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';
import { useWorkoutStore } from '@/stores/workoutStore';
import type { RootStackParams } from '@/types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

// With Metro's inline requires, `getComponent` evaluates a screen's module when it first opens.
const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" getComponent={() => TabNavigator} options={{ animation: 'fade' }} />
    <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
    <Stack.Screen name="ExerciseDetail" getComponent={() => ExerciseDetailScreen} />
    <Stack.Screen name="ExcludedExercises" getComponent={() => ExcludedExercisesScreen} />
    <Stack.Screen name="Achievements" getComponent={() => AchievementsScreen} />
    <Stack.Screen name="WorkoutEditor" getComponent={() => WorkoutEditorScreen} />
    <Stack.Screen
      name="Paywall"
      getComponent={() => PaywallScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="LeaderboardProfile" getComponent={() => LeaderboardProfileScreen} />
    <Stack.Screen name="EditName" getComponent={() => EditNameScreen} />
    <Stack.Screen name="EditTiming" getComponent={() => EditTimingScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
    <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
  </>
);

/** Onboarding, the Player and the summary follow the app's state. No screen navigates to them. */
export function RootNavigator() {
  const hasProfile = useHasProfile();
  const isWorkoutRunning = useWorkoutStore(state => state.snapshot !== null);
  const hasOutcome = useWorkoutStore(state => state.outcome !== null);
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const background = useColor('background');

  function renderScreens() {
    const options = { animation: 'fade' } as const;
    if (!hasProfile)
      return (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} options={options} />
      );
    if (isWorkoutRunning)
      return <Stack.Screen name="Player" getComponent={() => PlayerScreen} options={options} />;
    if (hasOutcome)
      return <Stack.Screen name="Summary" getComponent={() => SummaryScreen} options={options} />;
    return MAIN_SCREENS;
  }

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ formatter: () => 'Repless' }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>{renderScreens()}</Stack.Navigator>
    </NavigationContainer>
  );
}
