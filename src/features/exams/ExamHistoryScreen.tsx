import Timer from 'lucide-react-native/icons/timer';
import { ExamHistoryRow } from '../../components/stats/ExamHistoryRow';
import type { RootScreenProps } from '../../routes';
import { useFocusedHistory } from '../../state/hooks';
import { selectScoredExams } from '../../state/selectors';
import { EmptyState } from '../../ui/EmptyState';
import { BackHeader } from '../../ui/headers';
import { List } from '../../ui/List';
import { ListCardSegment } from '../../ui/ListCard';
import { Screen } from '../../ui/Screen';

export function ExamHistoryScreen({ navigation }: RootScreenProps<'ExamHistory'>) {
  const { sessions, nowMs } = useFocusedHistory();
  const exams = [...selectScoredExams(sessions)].reverse();
  const header = <BackHeader title="Exam history" onBack={navigation.goBack} />;
  if (exams.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Timer}
          title="No exams yet"
          message="Finished simulations and checkpoints are listed here."
          action={{
            label: 'Choose an exam',
            onPress: () => navigation.popTo('Tabs', { screen: 'ExamsTab' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="list" header={header}>
      <List
        rows={exams}
        getKey={(exam) => exam.id}
        estimatedRowHeight={65}
        renderRow={(exam, index) => (
          <ListCardSegment isFirst={index === 0} isLast={index === exams.length - 1}>
            <ExamHistoryRow
              exam={exam}
              nowMs={nowMs}
              onPress={() => navigation.navigate('ExamResults', { sessionId: exam.id })}
            />
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}
