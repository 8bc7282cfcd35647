import { Fragment, useMemo } from 'react';
import type { LabItem } from '../../../domain/history/items';
import { createDebrief } from '../../../domain/lab/debrief';
import { Deferred } from '../../../ui/Deferred';
import { SectionHeader } from '../../../ui/SectionHeader';
import { TopologyDiagram } from '../../topology/TopologyDiagram';
import { TicketCard } from '../TicketCard';
import { DebriefHero } from './DebriefHero';
import { FaultExplanation } from './FaultExplanation';
import { GradedParts } from './GradedParts';

type Props = { item: LabItem; onOpenTopic: (topic: string) => void };

function FaultExplanations({ item: { ticket }, onOpenTopic }: Props) {
  const faults = useMemo(() => createDebrief(ticket), [ticket]);
  return faults.map((fault, index) => (
    <Fragment key={fault.kind}>
      {faults.length > 1 && <SectionHeader title={`${index + 1}. ${fault.title}`} />}
      <FaultExplanation fault={fault} topology={ticket.topology} onOpenTopic={onOpenTopic} />
    </Fragment>
  ));
}

/** The content of a `Screen` that explains a scored ticket. */
export function LabDebrief({ item, onOpenTopic }: Props) {
  const { ticket, grade } = item;
  if (!grade) return null;
  return (
    <>
      <DebriefHero item={item} grade={grade} />
      <GradedParts parts={grade.parts} />
      <Deferred>
        <FaultExplanations item={item} onOpenTopic={onOpenTopic} />
        <SectionHeader title="The ticket" />
        <TicketCard ticket={ticket} />
        <TopologyDiagram topology={ticket.topology} />
      </Deferred>
    </>
  );
}
