import { useMemo, useState } from 'react';
import { glossaryEntries } from '../catalog/glossary';
import { GlossaryDefinition } from '../components/GlossaryDefinition';
import type { GlossaryEntry } from '../domain/content/glossary';
import type { Question } from '../domain/content/question';
import { findGlossaryEntries, getAnsweredQuestionText } from '../domain/reference/glossaryTerms';
import { Chip } from '../ui/Chip';
import { Row, Stack } from '../ui/Stack';
import { NoteLink } from './NoteLink';

/** Shown under every explanation: links to the question's note and to its acronyms. */
export function QuestionReferences({ question }: { question: Question }) {
  const { objectiveId, topic } = question;
  const [openEntry, setOpenEntry] = useState<GlossaryEntry | null>(null);
  const entries = useMemo(
    () => findGlossaryEntries(getAnsweredQuestionText(question), glossaryEntries),
    [question],
  );

  return (
    <Stack gap={4}>
      <NoteLink topic={topic} label={`Objective ${objectiveId} · ${topic}`} />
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
