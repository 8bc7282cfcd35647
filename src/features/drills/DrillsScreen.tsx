import { Columns } from '../../ui/Columns';
import { TabHeader } from '../../ui/headers';
import { ListCard } from '../../ui/ListCard';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { DrillCard, DrillRow } from './hubEntries';
import { LabCard } from './LabCard';
import { PbqRow } from './PbqRow';

export function DrillsScreen() {
  return (
    <Screen isWide header={<TabHeader title="Drills" />}>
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
    </Screen>
  );
}
