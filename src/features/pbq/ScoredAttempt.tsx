import { PartScoreHero } from '../../components/PartScoreHero';
import { PbqResult } from '../../components/pbq/PbqResult';
import { formatPercent } from '../../components/stats/formatPercent';
import type { PbqAnswer } from '../../domain/pbq/answer';
import type { PbqScore } from '../../domain/pbq/scorePbq';
import type { PbqTask } from '../../domain/pbq/task';
import { formatDuration } from '../../domain/time/format';
import { ObjectiveNotes } from '../../flows/ObjectiveNotes';
import { useAppNavigation } from '../../routes';
import { ButtonRow } from '../../ui/ButtonRow';
import { BackHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';
import { useResultAnnouncement } from '../../ui/useResultAnnouncement';

export type Submission = { answer: PbqAnswer | null; score: PbqScore; durationMs: number };

function getHeadline({ correctPartCount, partCount }: PbqScore): string {
  if (correctPartCount === partCount) return 'All correct';
  return correctPartCount > 0 ? 'Partial credit' : 'No credit yet';
}

function ScoreHero({ score, durationMs }: Submission) {
  const { correctPartCount, partCount } = score;
  const percent = (100 * correctPartCount) / partCount;
  const isPerfect = correctPartCount === partCount;
  useResultAnnouncement(isPerfect, `${correctPartCount} of ${partCount} parts correct`);
  return (
    <PartScoreHero
      correctPartCount={correctPartCount}
      partCount={partCount}
      caption={`${formatPercent(percent)} in ${formatDuration(durationMs)}`}
      title={getHeadline(score)}
    />
  );
}

type Props = { task: PbqTask; submission: Submission; onRetry: () => void; onNextTask: () => void };

export function ScoredAttempt({ task, submission, onRetry, onNextTask }: Props) {
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<BackHeader title={task.title} onBack={navigation.goBack} />}
      footer={
        <ButtonRow
          buttons={[
            { label: 'Try again', variant: 'secondary', onPress: onRetry },
            { label: 'Next PBQ', onPress: onNextTask },
          ]}
        />
      }
    >
      <ScoreHero {...submission} />
      <PbqResult
        task={task}
        answer={submission.answer}
        references={<ObjectiveNotes objectiveId={task.objectiveId} />}
      />
    </Screen>
  );
}
