import EyeOff from 'lucide-react-native/icons/eye-off';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatPercent } from '../../components/stats/formatPercent';
import { RANGE_COVERAGE } from '../../domain/readiness/forecast';
import { MAX_ANSWER_AGE_DAYS, type Readiness } from '../../domain/readiness/readiness';
import { formatInteger } from '../../domain/text/format';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Metrics } from '../../ui/Metrics';
import { Overlay } from '../../ui/Overlay';
import { SheetPanel } from '../../ui/SheetPanel';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeMissingEvidence, formatRange } from './readinessText';

const TITLE = 'Predicted score';

const EXPLANATIONS = [
  {
    icon: EyeOff,
    title: 'Only first tries count',
    subtitle:
      'Repeats are left out. So is any question whose answer you had already seen on a flashcard, in exam review or in search.',
  },
  {
    icon: Scale,
    title: 'Weighted like the exam',
    subtitle: `Newer answers count more, and none counts after ${MAX_ANSWER_AGE_DAYS} days. A domain with few answers leans on your overall result.`,
  },
  {
    icon: MoveHorizontal,
    title: 'The range allows for luck',
    subtitle: `On such a simulation, your score should land inside it about ${10 * RANGE_COVERAGE} times in 10.`,
  },
];

function ForecastSummary({ readiness }: { readiness: Readiness }) {
  if (readiness.status !== 'predicted') {
    return (
      <Text variant="label" weight="semibold">
        {describeMissingEvidence(readiness)}
      </Text>
    );
  }
  return (
    <>
      <Metrics
        metrics={[
          { label: 'Predicted', value: formatPercent(readiness.forecast.percent) },
          { label: 'Range', value: formatRange(readiness.forecast) },
        ]}
      />
      <Text variant="caption" color="textSecondary" align="center">
        From {formatInteger(readiness.answerCount)} first tries
      </Text>
    </>
  );
}

export function ForecastSheet({
  readiness,
  onClose,
}: {
  readiness: Readiness;
  onClose: () => void;
}) {
  return (
    <Overlay label={TITLE} onClose={onClose}>
      <SheetPanel title={TITLE} onClose={onClose}>
        <Text variant="label" color="textSecondary">
          What you would probably score today on a simulation of questions you have never seen.
        </Text>
        <Card tone="primary" gap={8} paddingHorizontal={12}>
          <ForecastSummary readiness={readiness} />
        </Card>
        <Callout
          icon={TriangleAlert}
          tone="warning"
          title="An estimate, not a promise"
          message="It is not calibrated against real exam results. It covers this app's questions only, and leaves out PBQs and labs."
        />
        <Stack gap={0}>
          {EXPLANATIONS.map(({ icon, ...texts }) => (
            <ListRow
              key={texts.title}
              leading={<IconTile icon={icon} tone="primary" />}
              {...texts}
            />
          ))}
        </Stack>
        <Button label="Got it" variant="secondary" onPress={onClose} />
      </SheetPanel>
    </Overlay>
  );
}
