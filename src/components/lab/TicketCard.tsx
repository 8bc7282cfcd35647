import BookOpen from 'lucide-react-native/icons/book-open';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { Ticket } from '../../domain/lab/ticket';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { RichText } from '../../ui/RichText';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

type Props = { ticket: Ticket; onOpenDocumentation?: () => void };

export function TicketCard({ ticket, onOpenDocumentation }: Props) {
  const { isNarrow } = useLayout();
  return (
    <ListCard>
      <Row align="stretch" box={{ paddingVertical: 12 }}>
        {!isNarrow && <IconTile icon={TicketIcon} tone="orange" />}
        <Stack gap={4} isFlexible>
          <Text role="heading" variant="label" weight="semibold">
            {ticket.title}
          </Text>
          {ticket.symptoms.map((symptom, index) => (
            <RichText
              key={index}
              text={ticket.symptoms.length > 1 ? `**${index + 1}.** ${symptom}` : symptom}
              variant="control"
              weight="regular"
              color="textSecondary"
            />
          ))}
        </Stack>
      </Row>
      {onOpenDocumentation && (
        <ListRow
          title="Site documentation"
          titleColor="primary"
          leading={
            !isNarrow && (
              <Stack box={{ paddingHorizontal: 8 }}>
                <Icon icon={BookOpen} color="primary" size={18} />
              </Stack>
            )
          }
          onPress={onOpenDocumentation}
        />
      )}
    </ListCard>
  );
}
