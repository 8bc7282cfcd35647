import { RichText } from '../../../ui/RichText';
import { Row, Stack } from '../../../ui/Stack';
import { StepNumber } from '../../../ui/StepNumber';
import { Text } from '../../../ui/Text';

export function ItemList({ items, isOrdered }: { items: readonly string[]; isOrdered: boolean }) {
  return (
    <Stack role="list" gap={8}>
      {items.map((item, index) => (
        <Row key={item} role="listitem" align="flex-start">
          {isOrdered ? (
            <StepNumber number={index + 1} variant="tinted" />
          ) : (
            <Text aria-hidden weight="bold" color="primary">
              •
            </Text>
          )}
          <RichText text={item} isFlexible />
        </Row>
      ))}
    </Stack>
  );
}
