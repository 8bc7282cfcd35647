import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { EXAM_FORMATS } from '../../domain/exam/examFormats';
import { getTimeUsedMs } from '../../domain/exam/examSession';
import type { ScoredExam } from '../../domain/exam/scoring';
import { formatRelativeDay } from '../../domain/time/format';
import { ListRow } from '../../ui/ListRow';
import { formatPercent } from './formatPercent';
import { RowScoreRing } from './scoreRings';

type Props = { exam: ScoredExam; nowMs: number; onPress: () => void };

export function ExamHistoryRow({ exam, nowMs, onPress }: Props) {
  const { title } = EXAM_FORMATS[exam.mode];
  const minuteCount = Math.max(1, millisecondsToMinutes(getTimeUsedMs(exam)));
  const timeLabel = exam.status === 'expired' ? 'time ran out' : `${minuteCount} min`;
  const subtitle = `${formatRelativeDay(exam.submittedAt, nowMs)} · ${timeLabel}`;
  return (
    <ListRow
      aria-label={`${title}, ${formatPercent(exam.scorePercent)}, ${subtitle}`}
      leading={<RowScoreRing percent={exam.scorePercent} />}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
