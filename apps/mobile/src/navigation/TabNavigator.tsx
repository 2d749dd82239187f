import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { LeaderboardScreen } from '@/screens/leaderboard/LeaderboardScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TrainScreen } from '@/screens/train/TrainScreen';
import type { TabParams } from '@/types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Train" getComponent={() => TrainScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="Leaderboard" getComponent={() => LeaderboardScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
