import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';

export function DrillsScreen() {
  return (
    <Screen isWide header={<TabHeader title="Drills" />}>
      {null}
    </Screen>
  );
}
