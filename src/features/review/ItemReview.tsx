import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { findPbqTask } from '../../catalog/pbqTasks';
import { getItemVerdict } from '../../components/itemAppearance';
import { LabDebrief } from '../../components/lab/debrief/LabDebrief';
import { PbqResult } from '../../components/pbq/PbqResult';
import { CONFIDENCE_LABELS } from '../../components/question/ConfidenceSelector';
import { UnavailableItem } from '../../components/question/UnavailableItem';
import { WithheldItem } from '../../components/question/WithheldItem';
import { getDisplayedConfidence, type PbqItem } from '../../domain/history/items';
import type { ExamItem } from '../../domain/history/session';
import { formatDuration } from '../../domain/time/format';
import { ObjectiveNotes } from '../../flows/ObjectiveNotes';
import { useAppNavigation } from '../../routes';
import { useIsTaskWithheld } from '../../state/useIsWithheld';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';
import { QuestionReview } from './QuestionReview';

function PbqReview({ item }: { item: PbqItem }) {
  const task = findPbqTask(item.taskId);
  const isWithheld = useIsTaskWithheld(item.taskId);
  if (!task) return <UnavailableItem />;
  if (isWithheld) return <WithheldItem />;
  return (
    <PbqResult
      task={task}
      answer={item.response?.answer ?? null}
      references={<ObjectiveNotes objectiveId={task.objectiveId} />}
    />
  );
}

type Props = { item: ExamItem; itemSeed: number; onExpand: (y: number) => void };

export function ItemReview({ item, ...questionProps }: Props) {
  const navigation = useAppNavigation();
  const confidence = item.kind === 'question' ? getDisplayedConfidence(item) : null;
  return (
    <>
      <Row gap={8} isWrapping>
        <Badge {...getItemVerdict(item)} />
        {confidence && <Badge label={`${CONFIDENCE_LABELS[confidence]} confidence`} />}
        <Badge icon={Timer} label={formatDuration(item.durationMs)} />
        {item.isFlagged && <Badge icon={Flag} tone="warning" label="Flagged" />}
      </Row>
      {item.kind === 'question' && <QuestionReview item={item} {...questionProps} />}
      {item.kind === 'pbq' && <PbqReview item={item} />}
      {item.kind === 'lab' && (
        <LabDebrief
          item={item}
          onOpenTopic={(topic) => navigation.navigate('TopicNote', { topic })}
        />
      )}
    </>
  );
}
