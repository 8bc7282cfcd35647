import Contrast from 'lucide-react-native/icons/contrast';
import Minus from 'lucide-react-native/icons/minus';
import { getItemPoints } from '../domain/exam/scoring';
import type { ExamItem } from '../domain/history/session';
import { formatPoints } from '../domain/text/format';
import { getVerdictAppearance } from '../ui/Verdict';

export function getItemVerdict(item: ExamItem) {
  const { earned, possible } = getItemPoints(item);
  if (possible === 0) return { icon: Minus, tone: 'neutral', label: 'Not scored' } as const;
  if (!item.response) return { icon: Minus, tone: 'danger', label: 'Unanswered' } as const;
  if (earned === 0 || earned === possible) return getVerdictAppearance(earned > 0);
  return {
    icon: Contrast,
    tone: 'warning',
    label: `${formatPoints(earned)} of ${possible} points`,
  } as const;
}

export function getItemNoun({ kind }: ExamItem): string {
  return kind === 'question' ? 'Question' : 'PBQ';
}
