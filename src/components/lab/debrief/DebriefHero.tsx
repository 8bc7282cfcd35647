import { countWhere, getElement, sumBy } from '../../../domain/collections/arrays';
import type { LabItem } from '../../../domain/history/items';
import { FAULT_DEFINITIONS } from '../../../domain/lab/faultTable';
import type { TicketGrade } from '../../../domain/lab/gradeTicket';
import { isSolved } from '../../../domain/lab/labItem';
import { formatCount } from '../../../domain/text/format';
import { formatDuration } from '../../../domain/time/format';
import { PartScoreHero } from '../../PartScoreHero';

type Props = { item: LabItem; grade: TicketGrade };

function formatCaption({ item, grade }: Props): string {
  const hintCount = sumBy(item.hintCounts, Number);
  const hints = hintCount === 0 ? 'no hints' : formatCount(hintCount, 'hint');
  const duration = formatDuration(item.durationMs);
  if (isSolved(item)) return `Fixed in ${duration} · ${hints}`;
  return `${grade.correctCount > 0 ? 'Partly fixed' : 'Not fixed'} · ${duration} · ${hints}`;
}

function formatTitle({ faults }: TicketGrade): string {
  if (faults.length === 1) return FAULT_DEFINITIONS[getElement(faults, 0).kind].title;
  return `${countWhere(faults, ({ isFixed }) => isFixed)} of ${faults.length} faults fixed`;
}

export function DebriefHero({ item, grade }: Props) {
  return (
    <PartScoreHero
      correctPartCount={grade.correctCount}
      partCount={grade.parts.length}
      caption={formatCaption({ item, grade })}
      title={formatTitle(grade)}
    />
  );
}
