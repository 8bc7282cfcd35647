import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import { getObjectiveLabel } from '../../catalog/blueprint';
import { findQuestion } from '../../catalog/questions';
import type { QuestionItem } from '../../domain/history/items';
import { stripMarkup } from '../../domain/text/format';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Chevron, ListRow } from '../../ui/ListRow';
import { getVerdictAppearance } from '../../ui/Verdict';
import { UNAVAILABLE_TITLE } from './UnavailableItem';

export function getItemVerdict({ response, isCorrect }: QuestionItem) {
  if (isCorrect === null) return { icon: Minus, tone: 'neutral', label: 'Not scored' } as const;
  if (!response) return { icon: Minus, tone: 'danger', label: 'Unanswered' } as const;
  return getVerdictAppearance(isCorrect);
}

type Props = { item: QuestionItem; itemIndex: number; detail: string; onPress: () => void };

export function QuestionResultRow({ item, itemIndex, detail, onPress }: Props) {
  const question = findQuestion(item.questionId);
  const { icon, tone, label } = getItemVerdict(item);
  const topic = question?.topic ?? getObjectiveLabel(item.objectiveId);
  return (
    <ListRow
      aria-label={`Question ${itemIndex + 1}, ${label}${item.isFlagged ? ', flagged' : ''}, ${topic}`}
      leading={<IconTile icon={icon} tone={tone} />}
      title={`${itemIndex + 1}. ${question ? stripMarkup(question.scenario) : UNAVAILABLE_TITLE}`}
      maxTitleLineCount={1}
      subtitle={`${topic}\n${[label, detail].filter(Boolean).join(' · ')}`}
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
