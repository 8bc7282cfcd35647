import { useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { describeNode, describeTopology } from '../../domain/topology/describeTopology';
import { layoutTopology } from '../../domain/topology/layoutTopology';
import type { Topology } from '../../domain/topology/topology';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { SIZES } from '../../ui/theme/themes';
import { Touchable } from '../../ui/Touchable';
import { useMeasuredWidth } from '../../ui/useMeasuredWidth';
import { DEVICE_ICONS } from './deviceIcons';
import { TopologyCanvas } from './TopologyCanvas';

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
      <View accessible role="img" aria-label={describeTopology(topology)} style={styles.canvas}>
        <TopologyCanvas layout={layout} width={canvasWidth} />
      </View>
      {layout.nodes.map(({ node, box }) => {
        const isSelected = node.id === selectedNodeId;
        const icon = (
          <Icon
            icon={DEVICE_ICONS[node.kind]}
            color={isSelected ? 'onPrimary' : 'text'}
            size={22}
          />
        );
        return (
          <Stack key={node.id} box={{ ...box, top: box.top - layout.top, position: 'absolute' }}>
            {onSelectNode && (selectableNodeIds?.includes(node.id) ?? true) ? (
              <Touchable
                aria-label={describeNode(node)}
                isSelection
                onPress={() => onSelectNode(node.id)}
                style={styles.node(isSelected)}
              >
                {icon}
              </Touchable>
            ) : (
              <View style={styles.node(isSelected)}>{icon}</View>
            )}
          </Stack>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  canvas: { overflow: 'hidden', borderRadius: theme.radii.card },
  node: (isSelected: boolean) => ({
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.primary : theme.colors.controlBorder,
    backgroundColor: isSelected ? theme.colors.primary : theme.colors.surface,
  }),
}));
