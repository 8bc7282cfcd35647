import { sortBy } from '../../../domain/collections/arrays';
import { formatPorts, formatTransport, type PortFact } from '../../../domain/content/port';
import { ListCard } from '../../../ui/ListCard';
import { RichText } from '../../../ui/RichText';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

export function PortList({ facts }: { facts: readonly PortFact[] }) {
  return (
    <ListCard>
      {sortBy(facts, ({ ports }) => Math.min(...ports)).map((fact) => (
        <Stack key={fact.id} accessible gap={2} box={{ paddingVertical: 10 }}>
          <Row gap={8} justify="space-between" isWrapping>
            <Text weight="semibold">{fact.protocol}</Text>
            <Row gap={8}>
              <Text variant="badge" color="textSecondary">
                {formatTransport(fact)}
              </Text>
              <Text weight="bold" color="primary" isMonospace>
                {formatPorts(fact)}
              </Text>
            </Row>
          </Row>
          <RichText
            text={fact.fullName === fact.protocol ? fact.note : `${fact.fullName}. ${fact.note}`}
            variant="caption"
            color="textSecondary"
          />
        </Stack>
      ))}
    </ListCard>
  );
}
