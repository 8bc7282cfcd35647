import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { PacketPath } from '../../../domain/lab/packetPath';
import type { Topology } from '../../../domain/topology/topology';
import { IconTile } from '../../../ui/IconTile';
import { Row, Stack } from '../../../ui/Stack';
import { Surface } from '../../../ui/Surface';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme/colors';
import { useMeasuredWidth } from '../../../ui/useMeasuredWidth';
import { DEVICE_ICONS } from '../../topology/deviceIcons';

const MIN_HOP_WIDTH = 44;
const LINK_BOX = { flex: 1, height: 2 };

/** `laterTone` and `laterLinkColor` apply after the device that has the fault. */
export const PATH_OUTCOMES = {
  stopped: { title: 'Where it stopped', icon: X, laterTone: 'neutral', laterLinkColor: 'border' },
  lossy: {
    title: 'Where frames were lost',
    icon: TriangleAlert,
    laterTone: 'warning',
    laterLinkColor: 'warning',
  },
  leaked: {
    title: 'Where it got through',
    icon: ShieldOff,
    laterTone: 'warning',
    laterLinkColor: 'warning',
  },
} as const;

/** The color of the link that enters the hop at `hopIndex`. */
function getLinkColor({ deviceIds, stopIndex, outcome }: PacketPath, hopIndex: number): ColorName {
  if (hopIndex === 0 || hopIndex === deviceIds.length) return 'transparent';
  return hopIndex <= stopIndex ? 'success' : PATH_OUTCOMES[outcome].laterLinkColor;
}

export function PacketPathDiagram({ path, topology }: { path: PacketPath; topology: Topology }) {
  const { width, onLayout } = useMeasuredWidth();
  const { deviceIds, stopIndex } = path;
  const { title, icon, laterTone } = PATH_OUTCOMES[path.outcome];
  const nodes = deviceIds.flatMap((deviceId) => topology.nodes.filter(({ id }) => id === deviceId));
  const rowCount = Math.ceil((nodes.length * MIN_HOP_WIDTH) / width);
  const hopWidth = Math.floor(width / Math.ceil(nodes.length / rowCount));
  return (
    <Row
      accessible
      role="img"
      aria-label={`Path: ${deviceIds.join(', ')}. ${title}: ${deviceIds[stopIndex]}.`}
      gap={0}
      isWrapping
      onLayout={onLayout}
    >
      {nodes.map(({ id, kind }, index) => (
        <Stack key={index} gap={4} box={{ width: hopWidth, paddingVertical: 2 }}>
          <Row gap={2}>
            <Surface background={getLinkColor(path, index)} box={LINK_BOX} />
            {index === stopIndex ? (
              <IconTile icon={icon} tone="danger" />
            ) : (
              <IconTile
                icon={DEVICE_ICONS[kind]}
                tone={index < stopIndex ? 'success' : laterTone}
              />
            )}
            <Surface background={getLinkColor(path, index + 1)} box={LINK_BOX} />
          </Row>
          <Text variant="micro" align="center">
            {id}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
