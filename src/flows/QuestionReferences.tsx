import type { Question } from '../domain/content/question';
import { Text } from '../ui/Text';

/** Shown under every explanation. */
export function QuestionReferences({ question }: { question: Question }) {
  return (
    <Text variant="caption" color="textSecondary">
      Objective {question.objectiveId} · {question.topic}
    </Text>
  );
}
