import { findQuestion } from '../../../catalog/questions';
import { OptionList } from '../../../components/question/OptionList';
import { QuestionStem } from '../../../components/question/QuestionStem';
import { UnavailableItem } from '../../../components/question/UnavailableItem';
import type { ItemEdit } from '../../../domain/exam/examEdits';
import type { QuestionItem } from '../../../domain/history/items';

type Props = { item: QuestionItem; itemSeed: number; onEdit: (edit: ItemEdit) => void };

export function ExamQuestion({ item, itemSeed, onEdit }: Props) {
  const question = findQuestion(item.questionId);
  if (!question) return <UnavailableItem />;
  return (
    <>
      <QuestionStem question={question} />
      <OptionList
        question={question}
        itemSeed={itemSeed}
        selectedIds={item.response?.selectedIds ?? []}
        struckIds={item.struckIds}
        onToggle={(optionId) => onEdit({ type: 'toggleOption', question, optionId })}
        onToggleStrike={(optionId) => onEdit({ type: 'toggleStrike', optionId })}
      />
    </>
  );
}
