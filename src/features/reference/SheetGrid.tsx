import type { LucideIcon } from 'lucide-react-native';
import Binary from 'lucide-react-native/icons/binary';
import Cable from 'lucide-react-native/icons/cable';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Wifi from 'lucide-react-native/icons/wifi';
import { sheets } from '../../catalog/sheets';
import { createRange } from '../../domain/collections/arrays';
import type { SheetId } from '../../domain/content/note';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { useMeasuredWidth } from '../../ui/useMeasuredWidth';

const COLUMN_COUNT = 3;

/** Below this width, at the default text size, the longest word of a title exceeds its tile. */
const MIN_GRID_WIDTH = 342;

const SHEET_ICONS: Record<SheetId, LucideIcon> = {
  ports: Hash,
  prefixes: Binary,
  'osi-layers': Layers,
  'cables-and-optics': Cable,
  connectors: EthernetPort,
  'wifi-standards': Wifi,
  poe: PlugZap,
  'dns-records': Globe,
  'troubleshooting-steps': ListOrdered,
};

type Props = { onOpenSheet: (sheetId: SheetId) => void };

function SheetTiles({ onOpenSheet }: Props) {
  return createRange(Math.ceil(sheets.length / COLUMN_COUNT)).map((rowIndex) => (
    <Row key={rowIndex} gap={8} align="stretch">
      {sheets.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT).map(({ id, title }) => (
        <Card
          key={id}
          paddingVertical={12}
          paddingHorizontal={4}
          isFlexible
          onPress={() => onOpenSheet(id)}
        >
          <Stack gap={8} align="center">
            <IconTile icon={SHEET_ICONS[id]} tone="primary" />
            <Text variant="badge" align="center">
              {title}
            </Text>
          </Stack>
        </Card>
      ))}
    </Row>
  ));
}

function SheetRows({ onOpenSheet }: Props) {
  return (
    <ListCard>
      {sheets.map(({ id, title }) => (
        <ListRow
          key={id}
          title={title}
          leading={<IconTile icon={SHEET_ICONS[id]} tone="primary" />}
          onPress={() => onOpenSheet(id)}
        />
      ))}
    </ListCard>
  );
}

export function SheetGrid(props: Props) {
  const { totalTextScale } = useLayout();
  const { width, onLayout } = useMeasuredWidth();
  return (
    <Stack gap={8} onLayout={onLayout}>
      {width / totalTextScale < MIN_GRID_WIDTH ? (
        <SheetRows {...props} />
      ) : (
        <SheetTiles {...props} />
      )}
    </Stack>
  );
}
