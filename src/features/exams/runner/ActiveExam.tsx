import Info from 'lucide-react-native/icons/info';
import { memo, type Ref } from 'react';
import type { DeviceViewHandle } from '../../../components/lab/DeviceView';
import { PrevNextButtons } from '../../../components/PrevNextButtons';
import { ConfidenceSelector } from '../../../components/question/ConfidenceSelector';
import { getElement } from '../../../domain/collections/arrays';
import type { ItemEdit } from '../../../domain/exam/examEdits';
import type { ExamActor } from '../../../domain/exam/examMachine';
import { getDisplayedConfidence } from '../../../domain/history/items';
import { getItemSeed } from '../../../domain/study/answers';
import { formatCount } from '../../../domain/text/format';
import { Callout } from '../../../ui/Callout';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { useLayout } from '../../../ui/useLayout';
import { ExamHeader } from './ExamHeader';
import type { ExamPanel } from './ExamOverlay';
import { ExamQuestion } from './ExamQuestion';
import { ExamTask } from './ExamTask';
import { ExamTimer } from './ExamTimer';
import { FooterNavigator } from './NavigatorPane';
import { NavigatorSidebar } from './NavigatorSidebar';
import { useExamItems } from './useExamItems';

type Props = {
  actor: ExamActor;
  deviceViewRef: Ref<DeviceViewHandle>;
  onOpenPanel: (panel: ExamPanel) => void;
};

export const ActiveExam = memo(function ActiveExam({ actor, deviceViewRef, onOpenPanel }: Props) {
  const { isTablet, isLandscapePhone } = useLayout();
  const { items, currentIndex, openItem } = useExamItems(actor);

  const { shuffleSeed, shortfallCount } = actor.getSnapshot().context.session;
  const item = getElement(items, currentIndex);
  const itemSeed = getItemSeed(shuffleSeed, currentIndex);
  const editItem = (edit: ItemEdit) => actor.send({ type: 'EDIT', itemIndex: currentIndex, edit });
  // A PBQ needs the tablet's whole width for its topology.
  const hasSidebar = isTablet && item.kind === 'question';

  const header = (
    <ExamHeader
      actor={actor}
      onToggleFlag={() => editItem({ type: 'toggleFlag' })}
      onOpenNavigator={hasSidebar ? undefined : () => onOpenPanel('navigator')}
    />
  );
  const stepButtons = (
    <PrevNextButtons
      index={currentIndex}
      itemCount={items.length}
      finishButton={{ label: 'Submit exam', onPress: () => onOpenPanel('submit') }}
      onChangeIndex={openItem}
    />
  );

  if (item.kind !== 'question') {
    return (
      <ExamTask
        key={currentIndex}
        item={item}
        itemSeed={itemSeed}
        header={header}
        actions={stepButtons}
        timer={<ExamTimer actor={actor} />}
        deviceViewRef={deviceViewRef}
        onEdit={editItem}
        onReset={() => onOpenPanel('reset')}
      />
    );
  }

  const isFirstQuestion = item === items.find(({ kind }) => kind === 'question');
  return (
    <Row gap={0} align="stretch" isFlexible>
      <Screen
        contentKey={currentIndex}
        header={header}
        hasTallFooter
        footer={
          <>
            {isLandscapePhone && <FooterNavigator actor={actor} />}
            <ConfidenceSelector
              value={getDisplayedConfidence(item)}
              onChange={(confidence) => editItem({ type: 'setConfidence', confidence })}
            />
            {stepButtons}
          </>
        }
      >
        {shortfallCount > 0 && isFirstQuestion && (
          <Callout
            icon={Info}
            tone="warning"
            title="The mix is a little different"
            message={`One domain ran short, so ${formatCount(shortfallCount, 'question')} came from the others.`}
          />
        )}
        <ExamQuestion item={item} itemSeed={itemSeed} onEdit={editItem} />
      </Screen>
      {hasSidebar && <NavigatorSidebar actor={actor} onSubmit={() => onOpenPanel('submit')} />}
    </Row>
  );
});
