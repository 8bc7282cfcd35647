import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo } from 'react';
import { DrillScreen } from '../features/drills/DrillScreen';
import { ExamHistoryScreen } from '../features/exams/ExamHistoryScreen';
import { ExamResultsScreen } from '../features/exams/results/ExamResultsScreen';
import { ExamRunnerScreen } from '../features/exams/runner/ExamRunnerScreen';
import { LabLevelsScreen } from '../features/lab/LabLevelsScreen';
import { LabScreen } from '../features/lab/LabScreen';
import { PbqActivityScreen } from '../features/pbq/PbqActivityScreen';
import { PbqListScreen } from '../features/pbq/PbqListScreen';
import { QuestionPreviewScreen } from '../features/reference/search/QuestionPreviewScreen';
import { SearchScreen } from '../features/reference/search/SearchScreen';
import { SheetScreen } from '../features/reference/SheetScreen';
import { TopicNoteScreen } from '../features/reference/TopicNoteScreen';
import { ItemReviewScreen } from '../features/review/ItemReviewScreen';
import { FlashcardsScreen } from '../features/study/flashcards/FlashcardsScreen';
import { GuidedSessionScreen } from '../features/study/guided/GuidedSessionScreen';
import type { RootStackParams } from '../routes';
import { useStoreState } from '../state/hooks';
import { useTheme } from '../ui/UiProvider';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator<RootStackParams>();

export const navigationRef = createNavigationContainerRef<RootStackParams>();

/**
 * An exam whose timer is running is always on screen, also after a relaunch. If it expired while
 * the app was closed, the runner forwards to its results.
 */
const RUNNING_EXAM_STATE = { routes: [{ name: 'Tabs' }, { name: 'ExamRunner' }] };

/** The full-screen back swipe of iOS 26 would compete with drags, keypads and horizontal scrolling. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const RootNavigator = memo(function RootNavigator() {
  const { background } = useTheme().colors;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const startsInExam = useStoreState(({ examActor }) => {
    const status = examActor?.getSnapshot().value;
    return status === 'active' || status === 'expired';
  });
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={startsInExam ? RUNNING_EXAM_STATE : undefined}
    >
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />

        <RootStack.Screen name="GuidedSession" component={GuidedSessionScreen} />
        {/* The back swipe would compete with the swipe to the next card. */}
        <RootStack.Screen
          name="Flashcards"
          component={FlashcardsScreen}
          options={{ gestureEnabled: false }}
        />
        <RootStack.Screen name="ItemReview" component={ItemReviewScreen} />

        <RootStack.Screen name="TopicNote" component={TopicNoteScreen} />
        <RootStack.Screen name="Sheet" component={SheetScreen} />
        <RootStack.Screen name="Search" component={SearchScreen} />
        <RootStack.Screen name="QuestionPreview" component={QuestionPreviewScreen} />

        <RootStack.Screen name="PbqList" component={PbqListScreen} />

        <RootStack.Screen
          name="PbqActivity"
          component={PbqActivityScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <RootStack.Screen name="Drill" component={DrillScreen} options={EDGE_SWIPE_ONLY} />

        <RootStack.Screen name="LabLevels" component={LabLevelsScreen} />
        <RootStack.Screen name="Lab" component={LabScreen} options={EDGE_SWIPE_ONLY} />

        <RootStack.Screen
          name="ExamRunner"
          component={ExamRunnerScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <RootStack.Screen name="ExamResults" component={ExamResultsScreen} />
        <RootStack.Screen name="ExamHistory" component={ExamHistoryScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
});
