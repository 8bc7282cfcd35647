import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { FaultKind } from './domain/lab/ticket';
import type { PbqKind } from './domain/pbq/task';
import type { ReviewQueueName } from './domain/review/reviewQueues';
import type { EndlessDrillKind } from './domain/history/drillAttempt';
import type { SheetId } from './domain/content/note';

type SessionParams = { sessionId: string };

export type HomeStackParams = {
  Home: undefined;
  /** `queueName` is listed first. */
  Review: { queueName: ReviewQueueName } | undefined;
  Settings: undefined;
};

/** Registered in both the Study stack and the root stack, so each opens in its caller's stack. */
type ReferenceParams = {
  TopicNote: { topic: string };
  /** The port fact `pinnedPortId`, or the excerpt with `matchedTerms`, precedes the sheet's blocks. */
  Sheet: { sheetId: SheetId; pinnedPortId?: string; matchedTerms?: string[] };
  Search: undefined;
  QuestionPreview: { questionId: string };
};

export type StudyStackParams = ReferenceParams & {
  StudyPicker: undefined;
  ReferenceIndex: undefined;
  Glossary: undefined;
};

export type ReferenceScreenProps<Name extends keyof ReferenceParams> = {
  route: RouteProp<ReferenceParams, Name>;
};

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  StudyTab: NavigatorScreenParams<StudyStackParams> | undefined;
  DrillsTab: undefined;
  ExamsTab: undefined;
  StatsTab: undefined;
};

/** Every screen here but `Tabs` covers the tab bar. */
export type RootStackParams = ReferenceParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  GuidedSession: SessionParams;
  Flashcards: SessionParams;
  /** Pages through the session's items at `itemIndexes`, starting from `itemIndex`. */
  ItemReview: SessionParams & { itemIndexes: number[]; itemIndex: number };

  PbqList: { kindFilter: PbqKind } | undefined;
  /** `kindFilter` limits the tasks that Next PBQ opens. */
  PbqActivity: { taskId: string; kindFilter?: PbqKind };
  /** With `targetCount`, the drill shows its progress and offers to end after that many answers. */
  Drill: { kind: EndlessDrillKind; targetCount?: number };

  LabLevels: undefined;
  /** `faultKind` limits the tickets that Next ticket opens. */
  Lab: SessionParams & { faultKind?: FaultKind };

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
  return useNavigation<
    NativeStackNavigationProp<RootStackParams & TabParams & HomeStackParams & StudyStackParams>
  >();
}
