import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useRef, useState, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { sortBy } from '../../domain/collections/arrays';
import type { Question, QuestionOption } from '../../domain/content/question';
import { shuffleOptions } from '../../domain/study/answers';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { ResultCard } from '../../ui/ResultCard';
import { RichText } from '../../ui/RichText';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getResultCaption } from './resultCaption';

type Props = {
  question: Question;
  itemSeed: number;
  selectedIds: readonly string[];
  /** Shown under the explanation: the objective, and where to learn more. */
  references: ReactNode;
  onLayout?: (event: LayoutChangeEvent) => void;
  /** Receives the y offset of the expanded rationales in the parent view, to scroll to them. */
  onExpand?: (y: number) => void;
};

type OtherOptionsProps = { options: readonly QuestionOption[]; onExpand: (y: number) => void };

function OtherOptions({ options, onExpand }: OtherOptionsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Stack onLayout={({ nativeEvent }) => isExpanded && onExpand(nativeEvent.layout.y)}>
      <ListCard>
        <ListRow
          title={`Why not the other ${options.length === 1 ? 'one' : options.length}?`}
          aria-expanded={isExpanded}
          isSelection
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          options.map(({ id, text, rationale }) => (
            <Stack key={id} accessible gap={2} box={{ paddingVertical: 12 }}>
              <RichText text={text} variant="label" weight="semibold" />
              <RichText text={rationale} variant="label" color="textSecondary" />
            </Stack>
          ))}
      </ListCard>
    </Stack>
  );
}

/** The key, the user's answer, the explanation and every option's rationale. */
export function AnswerFeedback({
  question,
  itemSeed,
  selectedIds,
  references,
  onLayout,
  onExpand,
}: Props) {
  const offsetYRef = useRef(0);
  const isKey = ({ id }: QuestionOption) => question.correctIds.includes(id);
  const isSelected = ({ id }: QuestionOption) => selectedIds.includes(id);
  const options = shuffleOptions(question, itemSeed);
  const markedOptions = options.filter((option) => isKey(option) || isSelected(option));
  const otherOptions = options.filter((option) => !markedOptions.includes(option));

  function handleLayout(event: LayoutChangeEvent) {
    offsetYRef.current = event.nativeEvent.layout.y;
    onLayout?.(event);
  }

  return (
    <Stack onLayout={handleLayout}>
      <Stack gap={8}>
        {sortBy(markedOptions, (option) => (isSelected(option) ? 0 : 1)).map((option) => (
          <ResultCard
            key={option.id}
            isCorrect={isKey(option)}
            caption={getResultCaption(isKey(option), isSelected(option))}
            text={option.text}
            detail={option.rationale}
          />
        ))}
      </Stack>
      <Card gap={8}>
        <Row gap={8}>
          <Icon icon={Lightbulb} color="primary" size={18} />
          <Text role="heading" weight="semibold">
            Why
          </Text>
        </Row>
        <RichText text={question.explanation} variant="label" />
        <Divider />
        {references}
      </Card>
      {otherOptions.length > 0 && (
        <OtherOptions options={otherOptions} onExpand={(y) => onExpand?.(offsetYRef.current + y)} />
      )}
    </Stack>
  );
}
