import Flag from 'lucide-react-native/icons/flag';
import { getObjectiveLabel } from '../catalog/blueprint';
import { findPbqTask } from '../catalog/pbqTasks';
import { findQuestion } from '../catalog/questions';
import type { ExamItem } from '../domain/history/session';
import { stripMarkup } from '../domain/text/format';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Chevron, ListRow } from '../ui/ListRow';
import { getItemNoun, getItemVerdict } from './itemAppearance';
import { UNAVAILABLE_TITLE } from './question/UnavailableItem';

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
  const accessibleNameParts = [
    `${getItemNoun(item)} ${itemIndex + 1}`,
    label,
    item.isFlagged && 'flagged',
    subject,
  ];
  return (
    <ListRow
      aria-label={accessibleNameParts.filter(Boolean).join(', ')}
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
