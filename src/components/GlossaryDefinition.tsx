import type { GlossaryEntry } from '../domain/content/glossary';
import { Overlay } from '../ui/Overlay';
import { RichText } from '../ui/RichText';
import { SheetPanel } from '../ui/SheetPanel';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function GlossarySenses({ senses }: Pick<GlossaryEntry, 'senses'>) {
  return (
    <Stack gap={8}>
      {senses.map(({ expansion, meaning }, index) => (
        <Stack key={expansion} gap={2}>
          <Text variant="label" weight="semibold">
            {senses.length > 1 ? `${index + 1}. ${expansion}` : expansion}
          </Text>
          <RichText text={meaning} variant="label" color="textSecondary" />
        </Stack>
      ))}
    </Stack>
  );
}

type Props = { entry: GlossaryEntry; onClose: () => void };

/** A bottom sheet that is open for as long as it is mounted. */
export function GlossaryDefinition({ entry, onClose }: Props) {
  return (
    <Overlay label={entry.term} onClose={onClose}>
      <SheetPanel title={entry.term} onClose={onClose}>
        <GlossarySenses senses={entry.senses} />
      </SheetPanel>
    </Overlay>
  );
}
