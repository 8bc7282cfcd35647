import { getLabItem } from '../../../domain/lab/labItem';
import { useLabFlow } from '../../../flows/useLabFlow';
import { useAppNavigation } from '../../../routes';
import { useFocusedHistory } from '../../../state/hooks';
import { selectUnfinishedLab } from '../../../state/labSelectors';
import { ButtonRow } from '../../../ui/ButtonRow';
import { HeroCard } from '../../../ui/HeroCard';
import { Stack } from '../../../ui/Stack';
import { parseTranscript, Terminal } from '../../../ui/Terminal';
import { Text } from '../../../ui/Text';
import { useLayout } from '../../../ui/useLayout';

const SAMPLE_LINES = parseTranscript('C:\\> ping 10.4.20.10\nRequest timed out.');

export function LabCard() {
  const navigation = useAppNavigation();
  const { openLab } = useLabFlow();
  const { isNarrow } = useLayout();
  const unfinishedLab = selectUnfinishedLab(useFocusedHistory().sessions);
  const openLevels = () => navigation.navigate('LabLevels');
  return (
    <HeroCard>
      <Stack gap={0}>
        <Text role="heading" variant="heading" color="heroText">
          Troubleshooting lab
        </Text>
        <Text variant="caption" color="heroTextSecondary">
          {unfinishedLab
            ? `Still open: ${getLabItem(unfinishedLab).ticket.title}`
            : 'A different broken network every time.'}
        </Text>
      </Stack>
      <Stack aria-hidden>
        <Terminal lines={SAMPLE_LINES} />
      </Stack>
      <ButtonRow
        isStacked={isNarrow}
        buttons={
          unfinishedLab
            ? [
                { label: 'New ticket', variant: 'heroSecondary', onPress: openLevels },
                {
                  label: 'Continue ticket',
                  variant: 'hero',
                  onPress: () => openLab(unfinishedLab.id),
                },
              ]
            : [{ label: 'Open a ticket', variant: 'hero', onPress: openLevels }]
        }
      />
    </HeroCard>
  );
}
