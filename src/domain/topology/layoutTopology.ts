import { getElement, sortBy } from '../collections/arrays';
import { estimateTextWidth } from '../text/textWidth';
import { findLayoutFaults } from './findLayoutFaults';
import {
  centerBox,
  clampBox,
  getBoundingBox,
  type Box,
  type Point,
  type Segment,
} from './geometry';
import {
  getLinkLabelCandidates,
  getNodeLabelCandidates,
  LABEL_FONT_SIZES,
  LABEL_LINE_HEIGHT,
  NODE_SIZE,
  pickLabelBox,
} from './labelPlacement';
import type { Topology, TopologyLink, TopologyNode } from './topology';

const CANVAS_PADDING = 12;
const ZONE_PADDING = 6;
const MAX_COLUMN_PITCH = 130;
const ROW_PITCHES = [76, 92, 108, 124, 144, 168];

export type TopologyLayout = {
  /** The vertical extent of the drawing. `top` is negative. */
  top: number;
  height: number;
  nodes: { node: TopologyNode; box: Box; labelBox: Box }[];
  links: { link: TopologyLink; segment: Segment }[];
  linkLabels: { text: string; box: Box }[];
  zones: { label: string; nodeIds: string[]; box: Box; labelBox: Box }[];
};

function getNodeCenters({ nodes }: Topology, width: number, rowPitch: number): Map<string, Point> {
  const columns = nodes.map(({ column }) => column);
  const [minColumn, maxColumn] = [Math.min(...columns), Math.max(...columns)];
  const columnPitch = Math.min((width - 4) / (maxColumn - minColumn + 1), MAX_COLUMN_PITCH);
  return new Map(
    nodes.map(({ id, column, row }) => [
      id,
      { x: width / 2 + (column - (minColumn + maxColumn) / 2) * columnPitch, y: row * rowPitch },
    ]),
  );
}

function layoutZone(label: string, memberBoxes: readonly Box[], width: number) {
  const members = getBoundingBox(memberBoxes, 0);
  const labelCenter = { x: members.left + members.width / 2, y: members.top + members.height + 10 };
  const labelSize = {
    width: estimateTextWidth(label, LABEL_FONT_SIZES.zone),
    height: LABEL_LINE_HEIGHT,
  };
  const labelBox = clampBox(centerBox(labelCenter, labelSize), ZONE_PADDING, width - ZONE_PADDING);
  return { labelBox, box: getBoundingBox([members, labelBox], ZONE_PADDING) };
}

function layoutAtRowPitch(topology: Topology, width: number, rowPitch: number): TopologyLayout {
  const centers = getNodeCenters(topology, width, rowPitch);
  function getCenter(nodeId: string): Point {
    const center = centers.get(nodeId);
    if (!center) throw new Error(`nodeId "${nodeId}" is not in the topology`);
    return center;
  }
  const getNodeBox = ({ id }: TopologyNode) =>
    centerBox(getCenter(id), { width: NODE_SIZE, height: NODE_SIZE });
  const links = topology.links.map((link) => ({
    link,
    segment: { start: getCenter(link.from), end: getCenter(link.to) },
  }));

  const occupiedBoxes = topology.nodes.map(getNodeBox);
  function placeLabel(candidates: readonly Box[], ownSegment?: Segment): Box {
    const segments = links.map(({ segment }) => segment).filter((other) => other !== ownSegment);
    const box = pickLabelBox(candidates, occupiedBoxes, segments);
    occupiedBoxes.push(box);
    return box;
  }

  const nodes = topology.nodes.map((node) => ({
    node,
    box: getNodeBox(node),
    labelBox: placeLabel(getNodeLabelCandidates(node, getCenter(node.id), width)),
  }));
  const zones = (topology.zones ?? []).map((zone) => {
    const members = nodes.filter(({ node }) => zone.nodeIds.includes(node.id));
    const memberBoxes = members.flatMap(({ box, labelBox }) => [box, labelBox]);
    return { ...zone, ...layoutZone(zone.label, memberBoxes, width) };
  });
  occupiedBoxes.push(...zones.map(({ labelBox }) => labelBox));
  const linkLabels = links.flatMap(({ link, segment }) =>
    getLinkLabelCandidates(link, segment).map(({ text, candidates }) => ({
      text,
      box: placeLabel(candidates, segment),
    })),
  );
  const allBoxes = [...occupiedBoxes, ...zones.map(({ box }) => box)];
  const { top, height } = getBoundingBox(allBoxes, CANVAS_PADDING);
  return { top, height, nodes, links, linkLabels, zones };
}

/** Returns the shortest layout that has no faults, or else the one with the fewest. */
export function layoutTopology(topology: Topology, width: number): TopologyLayout {
  const attempts = [];
  for (const rowPitch of ROW_PITCHES) {
    const layout = layoutAtRowPitch(topology, width, rowPitch);
    const faultCount = findLayoutFaults(layout).length;
    if (faultCount === 0) return layout;
    attempts.push({ layout, faultCount });
  }
  return getElement(
    sortBy(attempts, ({ faultCount }) => faultCount),
    0,
  ).layout;
}
