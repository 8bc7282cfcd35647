import type { Domain } from '../content/blueprint';
import type { Accuracy } from '../stats/accuracy';
import type { Tally } from '../stats/tally';

export type ScopeNode = {
  level: 'domain' | 'objective' | 'topic';
  /** A domain id, an objective id or a topic name. */
  id: string;
  title: string;
  /** The names of all topics at or below this node. */
  topics: string[];
  children: ScopeNode[];
};

function createParentNode(
  level: ScopeNode['level'],
  id: string,
  title: string,
  children: ScopeNode[],
): ScopeNode {
  return { level, id, title, children, topics: children.flatMap((child) => child.topics) };
}

function createTopicNode({ name }: { name: string }): ScopeNode {
  return { level: 'topic', id: name, title: name, topics: [name], children: [] };
}

export function createScopeTree(domains: readonly Domain[]): ScopeNode[] {
  return domains.map((domain) => {
    const objectiveNodes = domain.objectives.map(({ id, title, topics }) =>
      createParentNode('objective', id, `${id} ${title}`, topics.map(createTopicNode)),
    );
    return createParentNode('domain', domain.id, domain.name, objectiveNodes);
  });
}

export function listVisibleNodes(
  nodes: readonly ScopeNode[],
  expandedIds: readonly string[],
): ScopeNode[] {
  return nodes.flatMap((node) =>
    expandedIds.includes(node.id) ? [node, ...listVisibleNodes(node.children, expandedIds)] : node,
  );
}

export function getCheckedState(
  node: ScopeNode,
  selectedTopics: readonly string[],
): boolean | 'mixed' {
  const isSelected = (topic: string) => selectedTopics.includes(topic);
  if (node.topics.every(isSelected)) return true;
  return node.topics.some(isSelected) ? 'mixed' : false;
}

/** Clears a fully selected node, and selects any other completely. */
export function toggleNode(node: ScopeNode, selectedTopics: readonly string[]): string[] {
  const otherTopics = selectedTopics.filter((topic) => !node.topics.includes(topic));
  return getCheckedState(node, selectedTopics) === true
    ? otherTopics
    : [...otherTopics, ...node.topics];
}

export function getNodeTally({ level, id }: ScopeNode, accuracy: Accuracy): Tally | undefined {
  const { byDomainId, byObjectiveId, byTopic } = accuracy;
  return { domain: byDomainId, objective: byObjectiveId, topic: byTopic }[level].get(id);
}
