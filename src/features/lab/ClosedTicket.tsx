import { LabDebrief } from '../../components/lab/debrief/LabDebrief';
import { getElement } from '../../domain/collections/arrays';
import type { LabItem } from '../../domain/history/items';
import { FAULT_DEFINITIONS } from '../../domain/lab/faultTable';
import { isSolved } from '../../domain/lab/labItem';
import { useAppNavigation } from '../../routes';
import { ButtonRow } from '../../ui/ButtonRow';
import { BackHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';
import { useResultAnnouncement } from '../../ui/useResultAnnouncement';

/** The topic of the first fault that is not fixed, or else of the first fault. */
function getSuggestedTopic({ ticket, grade }: LabItem): string {
  const { kind } = grade?.faults.find(({ isFixed }) => !isFixed) ?? getElement(ticket.faults, 0);
  return FAULT_DEFINITIONS[kind].topic;
}

export function ClosedTicket({ item, onNextTicket }: { item: LabItem; onNextTicket: () => void }) {
  const navigation = useAppNavigation();
  const openTopic = (topic: string) => navigation.navigate('TopicNote', { topic });
  const isFixed = isSolved(item);
  useResultAnnouncement(isFixed, isFixed ? 'The network is fixed.' : 'Some checks failed.');
  return (
    <Screen
      header={<BackHeader title="Ticket closed" onBack={navigation.goBack} />}
      footer={
        <ButtonRow
          buttons={[
            {
              label: 'Read the topic',
              variant: 'secondary',
              onPress: () => openTopic(getSuggestedTopic(item)),
            },
            { label: 'Next ticket', onPress: onNextTicket },
          ]}
        />
      }
    >
      <LabDebrief item={item} onOpenTopic={openTopic} />
    </Screen>
  );
}
