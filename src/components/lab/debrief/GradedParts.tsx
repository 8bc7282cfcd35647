import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import { isCreditWithheld, type TicketGrade } from '../../../domain/lab/gradeTicket';
import { Icon } from '../../../ui/Icon';
import { ListCard } from '../../../ui/ListCard';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useLayout } from '../../../ui/useLayout';

const MAX_DETAIL_COUNT = 3;

function formatDetails(details: string[]): string {
  const omittedCount = details.length - MAX_DETAIL_COUNT;
  const shown = details.slice(0, MAX_DETAIL_COUNT).join('\n');
  return omittedCount > 0 ? `${shown}\nand ${omittedCount} more` : shown;
}

type Part = TicketGrade['parts'][number];

function getPartAppearance(part: Part) {
  if (part.isCorrect) return { icon: CircleCheck, tone: 'success', status: 'Earned' } as const;
  return isCreditWithheld(part)
    ? ({ icon: CircleMinus, tone: 'textSecondary', status: 'Not scored' } as const)
    : ({ icon: CircleX, tone: 'danger', status: 'Missed' } as const);
}

function PartRow(part: Part) {
  const { label, details } = part;
  const { isNarrow } = useLayout();
  const { icon, tone, status } = getPartAppearance(part);
  const verdict = (
    <Text variant="caption" weight="semibold" color={tone}>
      {status}
    </Text>
  );
  return (
    <Row accessible box={{ paddingVertical: 12 }}>
      <Icon icon={icon} color={tone} />
      <Stack gap={2} isFlexible>
        {isNarrow && verdict}
        <Text variant="label" weight="medium">
          {label}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatDetails(details)}
          </Text>
        )}
      </Stack>
      {!isNarrow && verdict}
    </Row>
  );
}

export function GradedParts({ parts }: Pick<TicketGrade, 'parts'>) {
  return (
    <ListCard>
      {parts.map((part, index) => (
        <PartRow key={index} {...part} />
      ))}
    </ListCard>
  );
}
