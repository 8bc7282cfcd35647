import Check from 'lucide-react-native/icons/check';
import { EXAM_FORMATS } from '../../domain/exam/examFormats';
import type { TaskKind } from '../../domain/plan/planTask';
import type { TaskProgress } from '../../domain/plan/taskProgress';
import { formatCount } from '../../domain/text/format';
import { Icon } from '../../ui/Icon';
import { Chevron, ListRow } from '../../ui/ListRow';
import { MARK_BOX } from '../../ui/SelectionMark';
import { Row } from '../../ui/Stack';
import { Surface } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

const TITLE_FORMATTERS: Record<TaskKind, (count: number) => string> = {
  misses: (count) => formatCount(count, 'earlier miss', 'earlier misses'),
  newQuestions: (count) => formatCount(count, 'new question'),
  repeats: (count) => `${formatCount(count, 'question')} to revisit`,
  flashcards: (count) => `${formatCount(count, 'flashcard')} due`,
  port: (count) => formatCount(count, 'port question'),
  subnet: (count) => formatCount(count, 'subnetting problem'),
  pbq: (count) => formatCount(count, 'PBQ activity', 'PBQ activities'),
  lab: (count) => formatCount(count, 'lab ticket'),
  checkpoint: () => EXAM_FORMATS.checkpoint.title,
  simulation: () => EXAM_FORMATS.simulation.title,
};

type Props = { task: TaskProgress; note?: string; onStart: (task: TaskProgress) => void };

export function TaskRow({ task, note, onStart }: Props) {
  const { isNarrow } = useLayout();
  const { kind, targetCount, remainingCount, remainingMinuteCount } = task;
  const isDone = remainingCount === 0;
  const isStarted = !isDone && remainingCount < targetCount;
  const title = TITLE_FORMATTERS[kind](targetCount);
  const status = isDone ? 'Done' : `${remainingMinuteCount} min`;
  const detail = isStarted ? `${remainingCount} to go` : note;
  const summary = detail ? [status, detail] : [status];
  return (
    <ListRow
      aria-label={[title, ...summary].join(', ')}
      leading={
        <Surface
          background={isDone ? 'success' : undefined}
          border={isDone ? 'success' : 'controlBorder'}
          radius="pill"
          box={MARK_BOX}
        >
          {isDone && <Icon icon={Check} color="surface" size={14} strokeWidth={3} />}
        </Surface>
      }
      title={title}
      titleColor={isDone ? 'textSecondary' : 'text'}
      subtitle={isNarrow ? summary.join(' · ') : detail}
      trailing={
        <Row gap={8}>
          {!isNarrow && (
            <Text variant="caption" color="textSecondary">
              {status}
            </Text>
          )}
          {!isDone && <Chevron />}
        </Row>
      }
      onPress={isDone ? undefined : () => onStart(task)}
    />
  );
}
