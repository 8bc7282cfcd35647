import SettingsIcon from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { examCode } from '../../catalog/blueprint';
import { PausedExamCard } from '../../components/PausedExamCard';
import { isLabSession } from '../../domain/history/session';
import { formatCountdown } from '../../domain/plan/countdown';
import { useExamFlow } from '../../flows/useExamFlow';
import { useAppNavigation } from '../../routes';
import { useFocusedHistory, useStoreState } from '../../state/hooks';
import { selectCardStates, selectProgress, selectUnfinishedExam } from '../../state/selectors';
import { ButtonRow } from '../../ui/ButtonRow';
import { Columns } from '../../ui/Columns';
import { TabHeader } from '../../ui/headers';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/useLayout';
import { DomainReadiness } from './DomainReadiness';
import { HomeHero } from './HomeHero';
import { QueueCounts } from './QueueCounts';
import { TodaySection } from './TodaySection';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();
  const { nowMs, ...history } = useFocusedHistory();
  const { sessions } = history;
  const examDate = useStoreState(({ settings }) => settings.examDate);
  const hasResults = selectProgress(sessions).statsByQuestionId.size > 0;
  const hasPlan =
    hasResults ||
    examDate !== null ||
    selectCardStates(sessions).size > 0 ||
    history.drillAttempts.length > 0 ||
    sessions.some(isLabSession);
  const unfinishedExam = selectUnfinishedExam(sessions);
  const { startExam, resumeExam, dialog } = useExamFlow(unfinishedExam);
  const openReview = () => navigation.navigate('Review');

  return (
    <Screen
      isWide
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
            {hasPlan && <TodaySection history={history} nowMs={nowMs} onStartExam={startExam} />}
          </>
        }
        second={
          <>
            <ButtonRow
              isStacked={isNarrow}
              buttons={[
                { label: 'Start checkpoint', icon: Timer, onPress: () => startExam('checkpoint') },
                { label: 'Review weak areas', icon: Target, onPress: openReview },
              ].map((button) => ({ ...button, variant: 'secondary', isSmall: true }))}
            />
            <QueueCounts sessions={sessions} onPress={openReview} />
            <DomainReadiness sessions={sessions} />
          </>
        }
      />
      {dialog}
    </Screen>
  );
}
