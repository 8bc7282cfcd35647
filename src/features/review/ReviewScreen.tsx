import type { RouteProp } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { domains } from '../../catalog/blueprint';
import {
  BOOKMARK_QUEUE_APPEARANCE,
  REVIEW_QUEUE_APPEARANCES,
} from '../../components/reviewQueueAppearance';
import { sortBy } from '../../domain/collections/arrays';
import { EMPTY_SCOPE } from '../../domain/history/session';
import { MAX_REVIEW_QUESTION_COUNT } from '../../domain/review/reviewQueues';
import { filterByScope } from '../../domain/study/scope';
import { useStudyFlow } from '../../flows/useStudyFlow';
import { useAppNavigation, type HomeStackParams } from '../../routes';
import { useFocusedHistory } from '../../state/hooks';
import {
  selectAvailableQuestions,
  selectBookmarkedQuestions,
  selectReviewQueues,
} from '../../state/selectors';
import { EmptyState } from '../../ui/EmptyState';
import { FilterChips } from '../../ui/FilterChips';
import { BackHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';
import { EMPTY_QUEUE_MESSAGE, QueueCard } from './QueueCard';

const QUEUE_NAMES_BY_URGENCY = ['confidentlyIncorrect', 'missed', 'lowConfidence'] as const;

const DOMAIN_FILTERS = [
  { value: null, label: 'All' },
  ...domains.map(({ id, shortName }) => ({ value: id, label: shortName })),
];

export function ReviewScreen({ route }: { route: RouteProp<HomeStackParams, 'Review'> }) {
  const navigation = useAppNavigation();
  const history = useFocusedHistory();
  const { startPractice, startReview } = useStudyFlow();
  const [domainId, setDomainId] = useState<string | null>(null);
  const header = <BackHeader title="Review" onBack={navigation.goBack} />;
  const queueNames = sortBy(QUEUE_NAMES_BY_URGENCY, (name) =>
    Number(name !== route.params?.queueName),
  );
  const allQueues = [
    ...queueNames.map((name) => ({
      appearance: REVIEW_QUEUE_APPEARANCES[name],
      questions: selectReviewQueues(history.sessions)[name],
    })),
    { appearance: BOOKMARK_QUEUE_APPEARANCE, questions: selectBookmarkedQuestions(history) },
  ];

  if (allQueues.every(({ questions }) => questions.length === 0)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CircleCheck}
          title={EMPTY_QUEUE_MESSAGE}
          message="Questions that you miss, doubt or bookmark collect here."
          action={{ label: 'Start a guided session', onPress: () => startPractice() }}
        />
      </Screen>
    );
  }

  const scope = { ...EMPTY_SCOPE, domainIds: domainId ? [domainId] : [] };
  const queues = allQueues.map((queue) => ({
    ...queue,
    questions: filterByScope(queue.questions, scope),
  }));
  const primaryQueue = queues.find(({ questions }) => questions.length > 0);
  return (
    <Screen header={header}>
      <FilterChips
        label="Domain"
        filters={DOMAIN_FILTERS}
        value={domainId}
        onChange={setDomainId}
      />
      {queues.map((queue) => {
        const available = selectAvailableQuestions(history.sessions, queue.questions);
        const sessionQuestions = available.slice(0, MAX_REVIEW_QUESTION_COUNT);
        return (
          <QueueCard
            key={queue.appearance.title}
            appearance={queue.appearance}
            queuedCount={queue.questions.length}
            sessionQuestionCount={sessionQuestions.length}
            isPrimary={queue === primaryQueue}
            onStart={() => startReview(sessionQuestions)}
          />
        );
      })}
    </Screen>
  );
}
