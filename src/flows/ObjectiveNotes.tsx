import { objectives } from '../catalog/blueprint';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { NoteLink } from './NoteLink';

/** Links to the note of each topic of an objective. */
export function ObjectiveNotes({ objectiveId }: { objectiveId: string }) {
  const topics = objectives.find(({ id }) => id === objectiveId)?.topics ?? [];
  return (
    <>
      <SectionHeader title={`Notes for objective ${objectiveId}`} />
      <Card gap={0} paddingVertical={8}>
        {topics.map(({ name }) => (
          <NoteLink key={name} topic={name} label={name} />
        ))}
      </Card>
    </>
  );
}
