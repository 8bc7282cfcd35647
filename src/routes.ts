import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type SessionParams = { sessionId: string };

export type HomeStackParams = {
  Home: undefined;
  Review: undefined;
  Settings: undefined;
};

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  StudyTab: undefined;
  DrillsTab: undefined;
  ExamsTab: undefined;
  StatsTab: undefined;
};

/** Every screen here but `Tabs` covers the tab bar. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  GuidedSession: SessionParams;
  Flashcards: SessionParams;
  /** Pages through the session's items at `itemIndexes`, starting from `itemIndex`. */
  ItemReview: SessionParams & { itemIndexes: number[]; itemIndex: number };

  ExamRunner: undefined;
  ExamResults: SessionParams;
  ExamHistory: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

/** An action bubbles up, so a screen reaches its siblings and those of every parent navigator. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParams & TabParams & HomeStackParams>>();
}
