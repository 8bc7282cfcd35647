import { memo } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { getSearchText } from '../../../domain/reference/searchEntry';
import type { SearchResult } from '../../../domain/reference/searchIndex';
import { createSnippet } from '../../../domain/reference/searchSnippet';
import { stripMarkup } from '../../../domain/text/format';
import { IconTile } from '../../../ui/IconTile';
import { Chevron } from '../../../ui/ListRow';
import { RichText } from '../../../ui/RichText';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';
import { ENTRY_KINDS } from './entryKinds';

type Props = { result: SearchResult; onOpen: (result: SearchResult) => void };

export const SearchResultRow = memo(function SearchResultRow({ result, onOpen }: Props) {
  const { entry, matchedTerms } = result;
  const { isNarrow } = useLayout();
  const { label, icon, tone } = ENTRY_KINDS[entry.kind];
  const { title, passages } = getSearchText(entry);
  const isDefinition = entry.kind === 'glossary' || entry.kind === 'port';
  const snippet = createSnippet(passages, matchedTerms, { keepsStart: isDefinition });
  return (
    <Touchable
      aria-label={`${label}: ${title}, ${stripMarkup(snippet)}`}
      onPress={() => onOpen(result)}
      style={styles.row}
    >
      {!isNarrow && <IconTile icon={icon} tone={tone} />}
      <Stack gap={0} isFlexible>
        <Text variant="micro" color={tone}>
          {label}
        </Text>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <RichText
          text={snippet}
          variant="caption"
          color="textSecondary"
          numberOfLines={isNarrow ? 3 : 2}
        />
      </Stack>
      <Chevron />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
});
