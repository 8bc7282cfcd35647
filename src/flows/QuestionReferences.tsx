import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { glossaryEntries } from '../catalog/glossary';
import { GlossaryDefinition } from '../components/GlossaryDefinition';
import type { GlossaryEntry } from '../domain/content/glossary';
import type { Question } from '../domain/content/question';
import { findGlossaryEntries, getAnsweredQuestionText } from '../domain/reference/glossaryTerms';
import { useAppNavigation } from '../routes';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Chevron } from '../ui/ListRow';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SIZES } from '../ui/theme/themes';
import { Touchable } from '../ui/Touchable';

/** Shown under every explanation: links to the question's note and to its acronyms. */
export function QuestionReferences({ question }: { question: Question }) {
  const { objectiveId, topic } = question;
  const navigation = useAppNavigation();
  const [openEntry, setOpenEntry] = useState<GlossaryEntry | null>(null);
  const entries = useMemo(
    () => findGlossaryEntries(getAnsweredQuestionText(question), glossaryEntries),
    [question],
  );
  const noteLabel = `Objective ${objectiveId} · ${topic}`;

  return (
    <Stack gap={4}>
      <Touchable
        aria-label={`Read the note: ${noteLabel}`}
        onPress={() => navigation.push('TopicNote', { topic })}
        style={styles.noteLink}
      >
        <Icon icon={BookOpen} color="primary" size={18} />
        <Text variant="caption" weight="medium" color="primary" isFlexible>
          {noteLabel}
        </Text>
        <Chevron />
      </Touchable>
      {entries.length > 0 && (
        <Row role="group" aria-label="Acronyms" gap={8} isWrapping>
          {entries.map((entry) => (
            <Chip
              key={entry.term}
              label={entry.term}
              aria-label={`Define ${entry.term}`}
              onPress={() => setOpenEntry(entry)}
            />
          ))}
        </Row>
      )}
      {openEntry && <GlossaryDefinition entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  noteLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    marginTop: -4,
  },
});
