import { memo } from 'react';
import type { Ticket } from '../../domain/lab/ticket';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export const SiteDocumentation = memo(function SiteDocumentation({ ticket }: { ticket: Ticket }) {
  return ticket.documentation.map(({ title, rows }) => (
    <Card key={title} gap={8} paddingVertical={12}>
      <Text role="heading" variant="label" weight="semibold">
        {title}
      </Text>
      {rows.map(({ label, value, note }, index) => (
        <Row key={index} accessible gap={4} align="flex-start" justify="space-between" isWrapping>
          <Text variant="caption" weight="medium">
            {label}
            {note !== undefined && (
              <Text variant="caption" color="textSecondary">
                {`\n${note}`}
              </Text>
            )}
          </Text>
          <Text variant="caption" isMonospace>
            {value}
          </Text>
        </Row>
      ))}
    </Card>
  ));
});
