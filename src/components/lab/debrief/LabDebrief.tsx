import { Fragment, useMemo } from 'react';
import { createDebrief } from '../../../domain/lab/debrief';
import type { LabItem } from '../../../domain/history/items';
import { SectionHeader } from '../../../ui/SectionHeader';
import { TopologyDiagram } from '../../topology/TopologyDiagram';
import { TicketCard } from '../TicketCard';
import { DebriefHero } from './DebriefHero';
import { FaultExplanation } from './FaultExplanation';
import { GradedParts } from './GradedParts';

type Props = { item: LabItem; onOpenTopic: (topic: string) => void };

/** The content of a `Screen` that explains a scored ticket. */
export function LabDebrief({ item, onOpenTopic }: Props) {
  const { ticket, grade } = item;
  const faults = useMemo(() => createDebrief(ticket), [ticket]);
  if (!grade) return null;
  return (
    <>
      <DebriefHero item={item} grade={grade} />
      <GradedParts parts={grade.parts} />
      {faults.map((fault, index) => (
        <Fragment key={fault.kind}>
          {faults.length > 1 && <SectionHeader title={`${index + 1}. ${fault.title}`} />}
          <FaultExplanation fault={fault} topology={ticket.topology} onOpenTopic={onOpenTopic} />
        </Fragment>
      ))}
      <SectionHeader title="The ticket" />
      <TicketCard ticket={ticket} />
      <TopologyDiagram topology={ticket.topology} />
    </>
  );
}
