import { useMemo } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { describeNode, describeTopology } from '../../domain/topology/describeTopology';
import { layoutTopology } from '../../domain/topology/layoutTopology';
import type { Topology } from '../../domain/topology/topology';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Surface } from '../../ui/Surface';
import { SIZES } from '../../ui/theme/themes';
import { Touchable } from '../../ui/Touchable';
import { useMeasuredWidth } from '../../ui/useMeasuredWidth';
import { DEVICE_ICONS } from './deviceIcons';
import { TopologyCanvas } from './TopologyCanvas';

const NODE_RADIUS = 13;

type Props = {
  topology: Topology;
  selectedNodeId?: string;
  /** Makes the nodes buttons. */
  onSelectNode?: (nodeId: string) => void;
  /** Limits `onSelectNode` to these nodes. */
  selectableNodeIds?: readonly string[];
};

export function TopologyDiagram({
  topology,
  selectedNodeId,
  onSelectNode,
  selectableNodeIds,
}: Props) {
  const { width, onLayout } = useMeasuredWidth();
  const canvasWidth = width - 2 * SIZES.cardBorder;
  const layout = useMemo(() => layoutTopology(topology, canvasWidth), [topology, canvasWidth]);
  return (
    <Card paddingHorizontal={0} paddingVertical={0} onLayout={onLayout}>
      <Surface
        accessible
        role="img"
        aria-label={describeTopology(topology)}
        radius="card"
        box={{ overflow: 'hidden' }}
      >
        <TopologyCanvas layout={layout} width={canvasWidth} />
      </Surface>
      {layout.nodes.map(({ node, box }) => {
        const isSelected = node.id === selectedNodeId;
        const tile = (
          <Surface
            isFlexible
            align="center"
            justify="center"
            background={isSelected ? 'primary' : 'surface'}
            border={isSelected ? 'primary' : 'controlBorder'}
            radius={NODE_RADIUS}
          >
            <Icon
              icon={DEVICE_ICONS[node.kind]}
              color={isSelected ? 'onPrimary' : 'text'}
              size={22}
            />
          </Surface>
        );
        return (
          <Stack key={node.id} box={{ ...box, top: box.top - layout.top, position: 'absolute' }}>
            {onSelectNode && (selectableNodeIds?.includes(node.id) ?? true) ? (
              <Touchable
                aria-label={describeNode(node)}
                isSelection
                onPress={() => onSelectNode(node.id)}
                style={styles.node}
              >
                {tile}
              </Touchable>
            ) : (
              tile
            )}
          </Stack>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ node: { flex: 1, borderRadius: NODE_RADIUS } });
