import Layers from 'lucide-react-native/icons/layers';
import Monitor from 'lucide-react-native/icons/monitor';
import NetworkIcon from 'lucide-react-native/icons/network';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { getLabItem } from '../../domain/lab/labItem';
import type { Tally } from '../../domain/stats/tally';
import { useLabFlow } from '../../flows/useLabFlow';
import type { RootScreenProps } from '../../routes';
import { useFocusedHistory } from '../../state/hooks';
import { selectLabStats, selectUnfinishedLab } from '../../state/labSelectors';
import { Card } from '../../ui/Card';
import { BackHeader } from '../../ui/headers';
import { IconTile } from '../../ui/IconTile';
import { Chevron, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

const LEVELS = [
  {
    level: 1,
    title: 'Near the user',
    description: "One fault, on the user's computer or its switch port.",
    icon: Monitor,
    tone: 'blue',
  },
  {
    level: 2,
    title: 'Anywhere',
    description: 'One fault on any device: trunks, routes, ACLs, DHCP, DNS or power.',
    icon: NetworkIcon,
    tone: 'violet',
  },
  {
    level: 3,
    title: 'Two at once',
    description: 'Two faults, and one can hide the other.',
    icon: Layers,
    tone: 'pink',
  },
] as const;

type CardProps = (typeof LEVELS)[number] & { tally: Tally; onPress: () => void };

function LevelCard({ level, title, description, icon, tone, tally, onPress }: CardProps) {
  const { isNarrow } = useLayout();
  const tallyText =
    tally.attemptCount > 0 ? ` · ${tally.correctCount} of ${tally.attemptCount} fixed` : '';
  return (
    <Card aria-label={`Level ${level}${tallyText}: ${title}. ${description}`} onPress={onPress}>
      <Row>
        {!isNarrow && <IconTile icon={icon} tone={tone} size="large" />}
        <Stack gap={2} isFlexible>
          <Text variant="badge" color={tone}>
            Level {level}
            {tallyText}
          </Text>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Stack>
        <Chevron />
      </Row>
    </Card>
  );
}

export function LabLevelsScreen({ navigation }: RootScreenProps<'LabLevels'>) {
  const { isNarrow } = useLayout();
  const { sessions } = useFocusedHistory();
  const { requestLab, openLab, dialog } = useLabFlow();
  const unfinishedLab = selectUnfinishedLab(sessions);
  const { byLevel } = selectLabStats(sessions);
  return (
    <Screen header={<BackHeader title="Lab" onBack={navigation.goBack} />}>
      <Text>
        A user reports a problem. Find the cause from the devices&apos; terminals, fix it in their
        settings, and test again. Any real fix counts.
      </Text>
      {unfinishedLab && (
        <Card paddingVertical={4} outlineTone="primary">
          <ListRow
            leading={!isNarrow && <IconTile icon={TicketIcon} tone="orange" size="large" />}
            title="Continue your ticket"
            subtitle={getLabItem(unfinishedLab).ticket.title}
            onPress={() => openLab(unfinishedLab.id)}
          />
        </Card>
      )}
      <SectionHeader title="Open a new ticket" />
      {LEVELS.map((entry) => (
        <LevelCard
          key={entry.level}
          {...entry}
          tally={byLevel[entry.level]}
          onPress={() => requestLab({ level: entry.level })}
        />
      ))}
      {dialog}
    </Screen>
  );
}
