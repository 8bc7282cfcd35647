import {
  createContext,
  memo,
  use,
  useCallback,
  useMemo,
  useState,
  type ComponentProps,
} from 'react';
import { domains } from '../../../catalog/blueprint';
import { groupBy, sumBy, toggleElement } from '../../../domain/collections/arrays';
import type { Question } from '../../../domain/content/question';
import type { Accuracy } from '../../../domain/stats/accuracy';
import {
  createScopeTree,
  getCheckedState,
  getNodeTally,
  listVisibleNodes,
  type ScopeNode,
} from '../../../domain/study/scopeTree';
import { formatCount } from '../../../domain/text/format';
import { List } from '../../../ui/List';
import { ListCardSegment } from '../../../ui/ListCard';
import { Text } from '../../../ui/Text';
import { ScopeRow } from './ScopeRow';

const SCOPE_TREE = createScopeTree(domains);

/** Keeps `renderRow` stable: a new one makes the list render and measure every row again. */
const SelectedTopicsContext = createContext<readonly string[]>([]);

function SelectableRow(props: Omit<ComponentProps<typeof ScopeRow>, 'isChecked'>) {
  const selectedTopics = use(SelectedTopicsContext);
  return <ScopeRow {...props} isChecked={getCheckedState(props.node, selectedTopics)} />;
}

type Props = {
  questions: readonly Question[];
  accuracy: Accuracy;
  selectedTopics: readonly string[];
  onToggleChecked: (node: ScopeNode) => void;
};

export const ScopeList = memo(function ScopeList({
  questions,
  accuracy,
  selectedTopics,
  onToggleChecked,
}: Props) {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const toggleExpanded = useCallback(
    ({ id }: ScopeNode) => setExpandedIds((ids) => toggleElement(ids, id)),
    [],
  );
  const nodes = useMemo(() => listVisibleNodes(SCOPE_TREE, expandedIds), [expandedIds]);
  const questionsByTopic = useMemo(() => groupBy(questions, ({ topic }) => topic), [questions]);
  const renderRow = useCallback(
    (node: ScopeNode, index: number) => (
      <ListCardSegment
        isFirst={node.level === 'domain'}
        isLast={(nodes[index + 1]?.level ?? 'domain') === 'domain'}
      >
        <SelectableRow
          node={node}
          questionCount={sumBy(node.topics, (topic) => questionsByTopic.get(topic)?.length ?? 0)}
          tally={getNodeTally(node, accuracy)}
          isExpanded={expandedIds.includes(node.id)}
          onToggleChecked={onToggleChecked}
          onToggleExpanded={toggleExpanded}
        />
      </ListCardSegment>
    ),
    [nodes, questionsByTopic, accuracy, expandedIds, onToggleChecked, toggleExpanded],
  );
  return (
    <SelectedTopicsContext value={selectedTopics}>
      <List
        rows={nodes}
        getKey={(node) => node.id}
        estimatedRowHeight={44}
        header={
          <Text variant="caption" color="textSecondary" align="center">
            Studying{' '}
            {selectedTopics.length > 0
              ? formatCount(selectedTopics.length, 'topic')
              : 'all domains'}
          </Text>
        }
        renderRow={renderRow}
      />
    </SelectedTopicsContext>
  );
});
