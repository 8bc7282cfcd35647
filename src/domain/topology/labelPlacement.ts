import { countWhere, getElement, sortBy } from '../collections/arrays';
import { estimateTextWidth } from '../text/textWidth';
import {
  centerBox,
  clampBox,
  getPointAt,
  isCrossing,
  isOverlapping,
  type Box,
  type Point,
  type Segment,
} from './geometry';
import type { TopologyLink, TopologyNode } from './topology';

export const NODE_SIZE = 44;
export const LABEL_LINE_HEIGHT = 14;
export const LABEL_FONT_SIZES = { name: 12, caption: 10.5, link: 10.5, zone: 11 };

const LABEL_GAP = 4;
const EDGE_MARGIN = 6;
const OVERLAP_COST = 10;

/** Positions along a link, as fractions of its length, in order of preference. */
const LINK_LABEL_FRACTIONS = {
  label: [0.5, 0.56, 0.44, 0.62, 0.38, 0.68, 0.32],
  fromLabel: [0.3, 0.35, 0.25, 0.4, 0.2, 0.45],
  toLabel: [0.7, 0.65, 0.75, 0.6, 0.8, 0.55],
};

export function getNodeLabelCandidates(node: TopologyNode, { x, y }: Point, canvasWidth: number) {
  const width = Math.max(
    estimateTextWidth(node.id, LABEL_FONT_SIZES.name),
    estimateTextWidth(node.caption ?? '', LABEL_FONT_SIZES.caption),
  );
  const height = LABEL_LINE_HEIGHT * (node.caption ? 2 : 1);
  const offsetX = (NODE_SIZE + width) / 2 + LABEL_GAP;
  const offsetY = (NODE_SIZE + height) / 2 + LABEL_GAP;
  const besideLinkX = width / 2 + LABEL_GAP + 2;
  return [
    { x, y: y + offsetY },
    { x: x + offsetX, y },
    { x: x - offsetX, y },
    { x, y: y - offsetY },
    { x: x + besideLinkX, y: y + offsetY },
    { x: x - besideLinkX, y: y + offsetY },
  ].map((center) =>
    clampBox(centerBox(center, { width, height }), EDGE_MARGIN, canvasWidth - EDGE_MARGIN),
  );
}

export function getLinkLabelCandidates(link: TopologyLink, segment: Segment) {
  return (['fromLabel', 'toLabel', 'label'] as const).flatMap((field) => {
    const text = link[field];
    if (!text) return [];
    const size = { width: estimateTextWidth(text, LABEL_FONT_SIZES.link) + 10, height: 18 };
    const candidates = LINK_LABEL_FRACTIONS[field].map((fraction) =>
      centerBox(getPointAt(segment, fraction), size),
    );
    return { text, candidates };
  });
}

/** Picks the first of the candidates that cover the fewest boxes, and then the fewest links. */
export function pickLabelBox(
  candidates: readonly Box[],
  occupiedBoxes: readonly Box[],
  segments: readonly Segment[],
): Box {
  const getCost = (candidate: Box) =>
    OVERLAP_COST * countWhere(occupiedBoxes, (box) => isOverlapping(box, candidate)) +
    countWhere(segments, (segment) => isCrossing(segment, candidate));
  const freeCandidate = candidates.find((candidate) => getCost(candidate) === 0);
  return freeCandidate ?? getElement(sortBy(candidates, getCost), 0);
}
