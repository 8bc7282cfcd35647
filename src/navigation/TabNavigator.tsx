import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DrillsScreen } from '../features/drills/DrillsScreen';
import { ExamsScreen } from '../features/exams/ExamsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { ReviewScreen } from '../features/review/ReviewScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StatsScreen } from '../features/stats/StatsScreen';
import type { HomeStackParams, TabParams } from '../routes';
import { Deferred } from '../ui/Deferred';
import { ScreenAppearance } from './ScreenAppearance';
import { StudyNavigator } from './StudyNavigator';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const HomeStack = createNativeStackNavigator<HomeStackParams>();

function renderScreen({ children }: { children: ReactNode }) {
  return <ScreenAppearance>{children}</ScreenAppearance>;
}

function HomeNavigator() {
  return (
    <HomeStack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreen}>
      <HomeStack.Screen name="Home" component={HomeScreen} />
      <HomeStack.Screen name="Review" component={ReviewScreen} />
      <HomeStack.Screen name="Settings" component={SettingsScreen} />
    </HomeStack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="HomeTab" component={HomeNavigator} />
      {/* A nested stack and a list take too long to mount within a tap. */}
      <Tabs.Screen
        name="StudyTab"
        component={StudyNavigator}
        options={{ lazy: false }}
        layout={({ children }) => renderScreen({ children: <Deferred>{children}</Deferred> })}
      />
      <Tabs.Screen name="DrillsTab" component={DrillsScreen} />
      <Tabs.Screen name="ExamsTab" component={ExamsScreen} />
      <Tabs.Screen name="StatsTab" component={StatsScreen} />
    </Tabs.Navigator>
  );
}
