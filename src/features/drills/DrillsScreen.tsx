import type { EndlessDrillKind } from '../../domain/history/drillAttempt';
import { COLUMN_GAP, Columns } from '../../ui/Columns';
import { TabHeader } from '../../ui/headers';
import { ListCard } from '../../ui/ListCard';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { useLayout } from '../../ui/useLayout';
import { DrillCard, DrillRow } from './hub/drillEntries';
import { DrillStatsCard } from './hub/DrillStatsCard';
import { LabCard } from './hub/LabCard';
import { PbqCard, PbqRow } from './hub/pbqEntries';

function PhoneHub() {
  return (
    <Columns
      first={
        <>
          <Row align="stretch">
            <DrillCard kind="port" />
            <DrillCard kind="subnet" />
          </Row>
          <LabCard />
        </>
      }
      second={
        <ListCard>
          <PbqRow />
          <DrillRow kind="route" />
          <DrillRow kind="sizing" />
          <DrillRow kind="ipv6" />
          <DrillRow kind="acronym" />
        </ListCard>
      }
    />
  );
}

function DrillStatsRow({ kinds }: { kinds: readonly EndlessDrillKind[] }) {
  return (
    <Row gap={COLUMN_GAP} align="stretch" box={{ flexGrow: 1 }}>
      {kinds.map((kind) => (
        <DrillStatsCard key={kind} kind={kind} />
      ))}
    </Row>
  );
}

function TabletHub() {
  return (
    <Stack gap={COLUMN_GAP} box={{ flexGrow: 1, paddingBottom: 8 }}>
      <DrillStatsRow kinds={['port', 'subnet']} />
      <Columns first={<LabCard />} second={<PbqCard />} />
      <DrillStatsRow kinds={['route', 'sizing']} />
      <DrillStatsRow kinds={['ipv6', 'acronym']} />
    </Stack>
  );
}

export function DrillsScreen() {
  const { isTablet } = useLayout();
  return (
    <Screen isWide header={<TabHeader title="Drills" />}>
      {isTablet ? <TabletHub /> : <PhoneHub />}
    </Screen>
  );
}
