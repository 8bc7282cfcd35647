import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { getObjectiveLabel } from '../../catalog/blueprint';
import { PBQ_KINDS } from '../../components/pbq/pbqKinds';
import { PbqView } from '../../components/pbq/PbqView';
import { getPbqProgress, type PbqAnswer } from '../../domain/pbq/answer';
import type { PbqTask } from '../../domain/pbq/task';
import { drawSeed } from '../../domain/random/random';
import { formatCount } from '../../domain/text/format';
import { LeaveGuard } from '../../flows/LeaveGuard';
import { useAppNavigation } from '../../routes';
import { useServices } from '../../state/hooks';
import { useStopwatch } from '../../state/useStopwatch';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { BackHeader } from '../../ui/headers';
import { Row } from '../../ui/Stack';

const MAX_DURATION_MS = 90 * 60_000;

type Props = { task: PbqTask; onSubmit: (answer: PbqAnswer | null, durationMs: number) => void };

function describeMissingInput({ kind }: PbqTask, missingCount: number): string {
  return kind === 'match'
    ? `${formatCount(missingCount, 'box is', 'boxes are')} still empty.`
    : `${formatCount(missingCount, 'field is', 'fields are')} empty or not valid.`;
}

export function PbqAttempt({ task, onSubmit }: Props) {
  const navigation = useAppNavigation();
  const { random } = useServices();
  const getDurationMs = useStopwatch({ maxDurationMs: MAX_DURATION_MS });
  const [seed] = useState(() => drawSeed(random));
  const [answer, setAnswer] = useState<PbqAnswer | null>(null);
  const [isSubmitDialogOpen, setIsSubmitDialogOpen] = useState(false);
  const { filledCount, inputCount } = getPbqProgress(task, answer);
  const isComplete = filledCount === inputCount;
  const submitAnswer = () => onSubmit(answer, getDurationMs());
  const closeDialog = () => setIsSubmitDialogOpen(false);

  return (
    <>
      <PbqView
        task={task}
        seed={seed}
        value={answer}
        onChange={setAnswer}
        header={<BackHeader title={task.title} onBack={navigation.goBack} />}
        intro={
          <Row gap={8} isWrapping>
            <Badge {...PBQ_KINDS[task.kind]} tone="primary" />
            <Badge label={getObjectiveLabel(task.objectiveId)} />
          </Row>
        }
        actions={
          <Button
            label={
              task.kind === 'match' && !isComplete
                ? `Submit · ${filledCount} of ${inputCount} placed`
                : 'Submit'
            }
            variant={isComplete ? 'primary' : 'secondary'}
            isDisabled={answer === null}
            onPress={isComplete ? submitAnswer : () => setIsSubmitDialogOpen(true)}
          />
        }
        hasNextFieldButton
      />
      {isSubmitDialogOpen && (
        <Dialog
          icon={CircleAlert}
          tone="warning"
          title="Submit now?"
          message={`${describeMissingInput(task, inputCount - filledCount)} You still get credit for each correct part.`}
          buttons={[
            { label: 'Keep working', onPress: closeDialog },
            { label: 'Submit anyway', variant: 'secondary', onPress: submitAnswer },
          ]}
          onClose={closeDialog}
        />
      )}
      <LeaveGuard
        isEnabled={answer !== null}
        title="Leave this PBQ?"
        message="Your work on it won't be saved."
      />
    </>
  );
}
