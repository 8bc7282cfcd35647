import { formatList } from '../text/format';
import type { Topology, TopologyLink, TopologyNode } from './topology';

const STYLE_DESCRIPTIONS = { dashed: 'dashed line', down: 'link down' };

function joinDefined(parts: readonly (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function describeNode({ id, kind, caption }: TopologyNode): string {
  const kindName = kind.replace(/[A-Z]/, (letter) => ` ${letter.toLowerCase()}`);
  return joinDefined([id, kindName, caption], ', ');
}

function describeLink({ from, to, fromLabel, toLabel, label, style }: TopologyLink): string {
  const ends = joinDefined([from, fromLabel, 'connects to', to, toLabel], ' ');
  return joinDefined([ends, label, style && STYLE_DESCRIPTIONS[style]], ', ');
}

/** The whole drawing as text, for screen readers. */
export function describeTopology({ nodes, links, zones = [] }: Topology): string {
  return [
    'Network diagram',
    ...nodes.map(describeNode),
    ...links.map(describeLink),
    ...zones.map(({ label, nodeIds }) => `${label} holds ${formatList(nodeIds)}`),
  ].join('. ');
}
