import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { findQuestions } from '../../../catalog/questions';
import { EXAM_FORMATS } from '../../../domain/exam/examFormats';
import { getQuestionIds } from '../../../domain/exam/examSession';
import { hasLostPoints } from '../../../domain/exam/scoring';
import { formatCount } from '../../../domain/text/format';
import { useStudyFlow } from '../../../flows/useStudyFlow';
import type { RootScreenProps } from '../../../routes';
import { useActions, useFocusedHistory } from '../../../state/hooks';
import { selectScoredExams } from '../../../state/selectors';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { BackHeader } from '../../../ui/headers';
import { Screen } from '../../../ui/Screen';
import { DiscardResultButton } from './DiscardResultButton';
import { ResultsBreakdown } from './ResultsBreakdown';
import { ResultsHero } from './ResultsHero';
import { ResultsList } from './ResultsList';

export function ExamResultsScreen({ navigation, route }: RootScreenProps<'ExamResults'>) {
  const { sessions } = useFocusedHistory();
  const { discardExam } = useActions();
  const { startReview } = useStudyFlow();
  const exams = selectScoredExams(sessions);
  const exam = exams.find(({ id }) => id === route.params.sessionId);
  if (!exam) return <Screen>{null}</Screen>;

  const earlierExams = exams.slice(0, exams.indexOf(exam));
  const previousExam = earlierExams.filter(({ mode }) => mode === exam.mode).at(-1);
  const missedQuestions = findQuestions(getQuestionIds(exam.items.filter(hasLostPoints)));
  const discardResult = () => {
    navigation.goBack();
    discardExam(exam);
  };

  return (
    <Screen
      layout="list"
      header={
        <BackHeader
          title={`${EXAM_FORMATS[exam.mode].title} results`}
          onBack={navigation.goBack}
          trailing={<DiscardResultButton onDiscard={discardResult} />}
        />
      }
      footer={
        missedQuestions.length > 0 ? (
          <Button
            label={`Practice ${formatCount(missedQuestions.length, 'missed question')}`}
            onPress={() => startReview(missedQuestions)}
          />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <ResultsList
        exam={exam}
        summary={
          <>
            {exam.status === 'expired' && (
              <Callout
                icon={AlarmClock}
                tone="warning"
                title="Time expired"
                message="The exam was submitted for you. Unanswered questions count as incorrect."
              />
            )}
            <ResultsHero exam={exam} previousExam={previousExam} />
            <ResultsBreakdown items={exam.items} />
          </>
        }
      />
    </Screen>
  );
}
