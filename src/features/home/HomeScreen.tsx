import SettingsIcon from 'lucide-react-native/icons/settings';
import { examCode } from '../../catalog/blueprint';
import { PausedExamCard } from '../../components/PausedExamCard';
import { isLabSession, type ExamMode } from '../../domain/history/session';
import { formatCountdown } from '../../domain/plan/countdown';
import { ExamScoresSection } from '../../flows/ExamScoresSection';
import { StudyNextSection } from '../../flows/StudyNextSection';
import { useExamDateFlow } from '../../flows/useExamDateFlow';
import { useExamFlow } from '../../flows/useExamFlow';
import { useAppNavigation } from '../../routes';
import { useFocusedHistory } from '../../state/hooks';
import {
  selectAccuracy,
  selectCardStates,
  selectProgress,
  selectScoredExams,
  selectUnfinishedExam,
} from '../../state/selectors';
import { Columns } from '../../ui/Columns';
import { TabHeader } from '../../ui/headers';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/useLayout';
import { DomainReadiness } from './DomainReadiness';
import { ExamDatePrompt } from './ExamDatePrompt';
import { HomeHero } from './HomeHero';
import { QueueCounts } from './QueueCounts';
import { QuickActions } from './QuickActions';
import { TodaySection } from './TodaySection';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const { isTablet } = useLayout();
  const { nowMs, ...history } = useFocusedHistory();
  const { sessions } = history;
  const { examDate, openPicker, sheet } = useExamDateFlow();
  const hasResults = selectProgress(sessions).statsByQuestionId.size > 0;
  const hasPlan =
    hasResults ||
    examDate !== null ||
    selectCardStates(sessions).size > 0 ||
    history.drillAttempts.length > 0 ||
    sessions.some(isLabSession);
  const unfinishedExam = selectUnfinishedExam(sessions);
  const { startExam, resumeExam, dialog } = useExamFlow(unfinishedExam);

  /** A simulation starts from its card, which has the PBQ option. */
  function openPlannedExam(mode: ExamMode): void {
    if (mode === 'simulation') navigation.navigate('ExamsTab');
    else startExam(mode);
  }

  return (
    <Screen
      isWide
      // Brings the card of a newly paused exam into view.
      contentKey={unfinishedExam?.id}
      header={
        <TabHeader
          title="Home"
          caption={examDate ? formatCountdown(examDate, nowMs) : `${examCode} practice`}
          trailing={
            <IconButton
              icon={SettingsIcon}
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      <Columns
        first={
          <>
            {unfinishedExam?.status === 'paused' && (
              <PausedExamCard exam={unfinishedExam} onResume={resumeExam} />
            )}
            <HomeHero history={history} nowMs={nowMs} hasResults={hasResults} />
            {hasPlan ? (
              <TodaySection
                history={history}
                nowMs={nowMs}
                onStartExam={openPlannedExam}
                onSetExamDate={openPicker}
              />
            ) : (
              <ExamDatePrompt onPress={openPicker} />
            )}
            {isTablet && <StudyNextSection accuracy={selectAccuracy(sessions)} />}
          </>
        }
        second={
          <>
            <QuickActions
              onStartCheckpoint={() => startExam('checkpoint')}
              onOpenReview={() => navigation.navigate('Review')}
            />
            <QueueCounts
              sessions={sessions}
              onPress={(queueName) => navigation.navigate('Review', { queueName })}
            />
            <DomainReadiness sessions={sessions} />
            {isTablet && <ExamScoresSection exams={selectScoredExams(sessions)} nowMs={nowMs} />}
          </>
        }
      />
      {dialog}
      {sheet}
    </Screen>
  );
}
