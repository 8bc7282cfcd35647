import { isCrossing, isOverlapping, type Box } from './geometry';
import type { TopologyLayout } from './layoutTopology';

type NamedBox = { name: string; box: Box };

function findOverlaps(boxes: readonly NamedBox[]): string[] {
  return boxes.flatMap((first, index) =>
    boxes
      .slice(index + 1)
      .filter((second) => isOverlapping(first.box, second.box))
      .map((second) => `${first.name} overlaps ${second.name}`),
  );
}

/** Describes everything that would make a drawing unreadable or misleading. */
export function findLayoutFaults({ nodes, links, linkLabels, zones }: TopologyLayout): string[] {
  const opaqueBoxes = [
    ...nodes.map(({ node, box }) => ({ name: `node ${node.id}`, box })),
    ...nodes.map(({ node, labelBox }) => ({ name: `the label of ${node.id}`, box: labelBox })),
    ...linkLabels.map(({ text, box }) => ({ name: `link label "${text}"`, box })),
    ...zones.map(({ label, labelBox }) => ({ name: `zone label "${label}"`, box: labelBox })),
  ];
  const enclosedNonMembers = zones.flatMap((zone) =>
    nodes
      .filter(({ node, box }) => !zone.nodeIds.includes(node.id) && isOverlapping(box, zone.box))
      .map(({ node }) => `zone "${zone.label}" encloses non-member ${node.id}`),
  );
  const crossedNodes = links.flatMap(({ link: { from, to }, segment }) =>
    nodes
      .filter(({ node, box }) => node.id !== from && node.id !== to && isCrossing(segment, box))
      .map(({ node }) => `link ${from}-${to} passes through ${node.id}`),
  );
  return [
    ...findOverlaps(opaqueBoxes),
    ...findOverlaps(zones.map(({ label, box }) => ({ name: `zone "${label}"`, box }))),
    ...enclosedNonMembers,
    ...crossedNodes,
  ];
}
