import BookOpen from 'lucide-react-native/icons/book-open';
import { memo } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { formatPercent } from '../../../components/stats/formatPercent';
import { getScoreAppearance, NOT_ENOUGH_DATA } from '../../../components/stats/scoreAppearance';
import {
  getAccuracyPercent,
  hasEnoughAttempts,
  MIN_ATTEMPT_COUNT,
  type Tally,
} from '../../../domain/stats/tally';
import type { ScopeNode } from '../../../domain/study/scopeTree';
import { formatCount } from '../../../domain/text/format';
import { useAppNavigation } from '../../../routes';
import { Badge } from '../../../ui/Badge';
import { ExpandAccessory, RowAccessory } from '../../../ui/RowAccessory';
import { SelectionMark } from '../../../ui/SelectionMark';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';

const DEPTHS = { domain: 0, objective: 1, topic: 2 };

type Props = {
  node: ScopeNode;
  questionCount: number;
  tally: Tally | undefined;
  isChecked: boolean | 'mixed';
  isExpanded: boolean;
  onToggleChecked: (node: ScopeNode) => void;
  onToggleExpanded: (node: ScopeNode) => void;
};

export const ScopeRow = memo(function ScopeRow({
  node,
  questionCount,
  tally,
  isChecked,
  isExpanded,
  onToggleChecked,
  onToggleExpanded,
}: Props) {
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();
  const percent = getAccuracyPercent(tally, node.level === 'domain' ? 1 : MIN_ATTEMPT_COUNT);
  const details = [formatCount(questionCount, 'question')];
  if (percent === null && tally?.attemptCount) details.push(NOT_ENOUGH_DATA);
  if (percent !== null && isNarrow) details.push(formatPercent(percent));

  return (
    <Row gap={0}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        isSelection
        onPress={() => onToggleChecked(node)}
        style={styles.checkbox(DEPTHS[node.level] * (isNarrow ? 8 : 18))}
      >
        <SelectionMark shape="checkbox" isChecked={isChecked} />
        <Stack gap={0} isFlexible>
          <Text variant="label" weight="medium">
            {node.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </Stack>
        {percent !== null && !isNarrow && (
          <Badge
            label={formatPercent(percent)}
            tone={hasEnoughAttempts(tally) ? getScoreAppearance(percent).tone : 'neutral'}
          />
        )}
      </Touchable>
      {node.level === 'topic' ? (
        <RowAccessory
          icon={BookOpen}
          label={`Read the note: ${node.title}`}
          onPress={() => navigation.push('TopicNote', { topic: node.id })}
        />
      ) : (
        <ExpandAccessory
          title={node.title}
          isExpanded={isExpanded}
          onPress={() => onToggleExpanded(node)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  checkbox: (paddingLeft: number) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft,
    paddingVertical: 9,
  }),
});
