import { getElement, sortBy } from '../collections/arrays';
import { estimateTextWidth } from '../text/textWidth';
import { findLayoutFaults } from './findLayoutFaults';
import {
  centerBox,
  clampBox,
  getBoundingBox,
  isOverlapping,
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
const ZONE_LABEL_OFFSET = 10;
/** A label within this distance of another node in its row appears to name either node. */
const NEIGHBOR_CLEARANCE = 12;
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

/** The label goes below the members, or above them if that crosses fewer links. */
function getZoneLabelCandidates(label: string, members: Box, width: number): Box[] {
  const x = members.left + members.width / 2;
  const size = {
    width: estimateTextWidth(label, LABEL_FONT_SIZES.zone),
    height: LABEL_LINE_HEIGHT,
  };
  return [members.top + members.height + ZONE_LABEL_OFFSET, members.top - ZONE_LABEL_OFFSET].map(
    (y) => clampBox(centerBox({ x, y }, size), ZONE_PADDING, width - ZONE_PADDING),
  );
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

  function placeNodeLabel(node: TopologyNode): Box {
    const neighborBoxes = topology.nodes
      .filter((other) => other !== node && other.row === node.row)
      .map((other) => getBoundingBox([getNodeBox(other)], NEIGHBOR_CLEARANCE));
    const isAmbiguous = (box: Box) => neighborBoxes.some((other) => isOverlapping(box, other));
    const candidates = getNodeLabelCandidates(node, getCenter(node.id), width);
    return placeLabel(sortBy(candidates, (box) => Number(isAmbiguous(box))));
  }

  const nodes = topology.nodes.map((node) => ({
    node,
    box: getNodeBox(node),
    labelBox: placeNodeLabel(node),
  }));
  const zones = (topology.zones ?? []).map((zone) => {
    const members = nodes.filter(({ node }) => zone.nodeIds.includes(node.id));
    const memberBoxes = members.flatMap(({ box, labelBox }) => [box, labelBox]);
    const bounds = getBoundingBox(memberBoxes, 0);
    const labelBox = placeLabel(getZoneLabelCandidates(zone.label, bounds, width));
    return { ...zone, labelBox, box: getBoundingBox([bounds, labelBox], ZONE_PADDING) };
  });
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
