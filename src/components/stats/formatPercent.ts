import { roundPercent } from '../../domain/exam/scoring';

export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${roundPercent(percent)}%`;
}
