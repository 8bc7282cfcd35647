import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import type { FaultDebrief } from '../../../domain/lab/debrief';
import type { EvidenceOutput } from '../../../domain/lab/evidence';
import { formatList } from '../../../domain/text/format';
import type { Topology } from '../../../domain/topology/topology';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { RichText } from '../../../ui/RichText';
import { Row } from '../../../ui/Stack';
import { Terminal, type TerminalLine } from '../../../ui/Terminal';
import { Text } from '../../../ui/Text';
import { PacketPathDiagram, PATH_OUTCOMES } from './PacketPathDiagram';

/** The output lines kept around the revealing one. */
const CONTEXT_LINE_COUNTS = { before: 7, after: 3 };

function createExcerpt(evidence: EvidenceOutput): TerminalLine[] {
  const { prompt, command, lines, highlightLineIndex, highlightRange } = evidence;
  const output = lines.map((text, index): TerminalLine => ({
    text,
    color: 'terminalText',
    highlightRange: index === highlightLineIndex ? highlightRange : undefined,
  }));
  const startIndex = Math.max(0, highlightLineIndex - CONTEXT_LINE_COUNTS.before);
  return [
    { text: `${prompt} ${command}`, color: 'heroAccent' },
    ...output.slice(startIndex, highlightLineIndex + CONTEXT_LINE_COUNTS.after + 1),
  ];
}

type SectionProps = { title: string; caption?: string; children: ReactNode };

function SectionCard({ title, caption, children }: SectionProps) {
  return (
    <Card>
      <Row gap={4} justify="space-between" isWrapping>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </Row>
      {children}
    </Card>
  );
}

type Props = { fault: FaultDebrief; topology: Topology; onOpenTopic: (topic: string) => void };

export function FaultExplanation({ fault, topology, onOpenTopic }: Props) {
  const { packetPath, cause, evidence, fixSummary, objectiveId, topic } = fault;
  const evidenceDeviceIds = [...new Set(evidence.map(({ deviceId }) => deviceId))];
  return (
    <>
      <SectionCard
        title={packetPath ? PATH_OUTCOMES[packetPath.outcome].title : 'What went wrong'}
        caption={packetPath?.label}
      >
        {packetPath && <PacketPathDiagram path={packetPath} topology={topology} />}
        <RichText text={cause} variant="label" />
      </SectionCard>
      <SectionCard title="What reveals it" caption={`On ${formatList(evidenceDeviceIds)}`}>
        {evidence.map((entry, index) => (
          <Terminal key={index} lines={createExcerpt(entry)} />
        ))}
      </SectionCard>
      <SectionCard title="One way to fix it">
        <RichText text={fixSummary} variant="label" />
      </SectionCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon={BookOpen} tone="primary" />}
          title={topic}
          subtitle={`Objective ${objectiveId}`}
          onPress={() => onOpenTopic(topic)}
        />
      </ListCard>
    </>
  );
}
