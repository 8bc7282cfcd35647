import Timer from 'lucide-react-native/icons/timer';
import { PausedExamCard } from '../../components/PausedExamCard';
import { EXAM_FORMATS } from '../../domain/exam/examFormats';
import { ExamScoresSection } from '../../flows/ExamScoresSection';
import { useExamFlow } from '../../flows/useExamFlow';
import { useFocusedHistory } from '../../state/hooks';
import { selectScoredExams, selectUnfinishedExam } from '../../state/selectors';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { TabHeader } from '../../ui/headers';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { SimulationCard } from './SimulationCard';

function CheckpointCard({ onStart }: { onStart: () => void }) {
  const { title, questionCount, minuteCount } = EXAM_FORMATS.checkpoint;
  return (
    <Card>
      <Row>
        <IconTile icon={Timer} tone="primary" size="large" />
        <Stack gap={0} isFlexible>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {questionCount} questions · {minuteCount} minutes
          </Text>
        </Stack>
      </Row>
      <Button label="Start checkpoint" variant="secondary" isSmall onPress={onStart} />
    </Card>
  );
}

export function ExamsScreen() {
  const { isTablet } = useLayout();
  const { sessions, nowMs } = useFocusedHistory();
  const unfinishedExam = selectUnfinishedExam(sessions);
  const { startExam, resumeExam, dialog } = useExamFlow(unfinishedExam);
  const exams = selectScoredExams(sessions);
  const lastSimulation = exams.filter(({ mode }) => mode === 'simulation').at(-1);
  const checkpointCard = <CheckpointCard onStart={() => startExam('checkpoint')} />;
  return (
    <Screen
      isWide
      // Brings the card of a newly paused exam into view.
      contentKey={unfinishedExam?.id}
      header={<TabHeader title="Exams" />}
    >
      {unfinishedExam?.status === 'paused' && (
        <PausedExamCard exam={unfinishedExam} onResume={resumeExam} />
      )}
      <Columns
        first={
          <>
            <SimulationCard
              lastScorePercent={lastSimulation?.scorePercent}
              onStart={() => startExam('simulation')}
            />
            {isTablet && checkpointCard}
          </>
        }
        second={
          <>
            {!isTablet && checkpointCard}
            <ExamScoresSection exams={exams} nowMs={nowMs} hasChart={isTablet} />
          </>
        }
      />
      {dialog}
    </Screen>
  );
}
