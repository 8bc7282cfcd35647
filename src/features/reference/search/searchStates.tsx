import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Spinner } from '../../../ui/Spinner';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

const EXAMPLE_QUERIES = ['DHCP relay', '802.1X', '3389', 'Cat 6A', 'Jitter', 'SASE'];

export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }) {
  return (
    <Card>
      <Stack gap={2}>
        <Text role="heading" variant="subheading">
          Look anything up
        </Text>
        <Text variant="label" color="textSecondary">
          Search the notes, sheets, glossary, ports and questions at once.
        </Text>
      </Stack>
      <Row gap={8} isWrapping>
        {EXAMPLE_QUERIES.map((query) => (
          <Chip key={query} label={query} onPress={() => onSelect(query)} />
        ))}
      </Row>
    </Card>
  );
}

export function SearchLoading() {
  return (
    <Stack align="center" justify="center" isFlexible>
      <Spinner label="Loading" />
      <Text variant="label" color="textSecondary">
        Getting search ready…
      </Text>
    </Stack>
  );
}
