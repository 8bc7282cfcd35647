import Contrast from 'lucide-react-native/icons/contrast';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import { getObjectiveLabel } from '../catalog/blueprint';
import { findPbqTask } from '../catalog/pbqTasks';
import { findQuestion } from '../catalog/questions';
import { getItemPoints } from '../domain/exam/scoring';
import type { ExamItem } from '../domain/history/session';
import { formatPoints, stripMarkup } from '../domain/text/format';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Chevron, ListRow } from '../ui/ListRow';
import { getVerdictAppearance } from '../ui/Verdict';
import { UNAVAILABLE_TITLE } from './question/UnavailableItem';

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

function describeItem(item: ExamItem): { title: string; subject: string } {
  const objectiveLabel = getObjectiveLabel(item.objectiveId);
  if (item.kind === 'lab') return { title: item.ticket.title, subject: 'PBQ · Troubleshooting' };
  if (item.kind === 'pbq') {
    return {
      title: findPbqTask(item.taskId)?.title ?? UNAVAILABLE_TITLE,
      subject: `PBQ · ${objectiveLabel}`,
    };
  }
  const question = findQuestion(item.questionId);
  return {
    title: question?.scenario ?? UNAVAILABLE_TITLE,
    subject: question?.topic ?? objectiveLabel,
  };
}

type Props = { item: ExamItem; itemIndex: number; detail: string; onPress: () => void };

export function ItemResultRow({ item, itemIndex, detail, onPress }: Props) {
  const { icon, tone, label } = getItemVerdict(item);
  const { title, subject } = describeItem(item);
  const spokenParts = [
    `${getItemNoun(item)} ${itemIndex + 1}`,
    label,
    item.isFlagged && 'flagged',
    subject,
  ];
  return (
    <ListRow
      aria-label={spokenParts.filter(Boolean).join(', ')}
      leading={<IconTile icon={icon} tone={tone} />}
      title={`${itemIndex + 1}. ${stripMarkup(title)}`}
      maxTitleLineCount={2}
      subtitle={`${subject}\n${[label, detail].filter(Boolean).join(' · ')}`}
      trailing={
        <>
          {item.isFlagged && <Icon icon={Flag} color="warning" size={16} />}
          <Chevron />
        </>
      }
      onPress={onPress}
    />
  );
}
