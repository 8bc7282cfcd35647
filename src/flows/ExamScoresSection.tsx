import { useRoute } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { ExamHistoryRow } from '../components/stats/ExamHistoryRow';
import { ExamScoreChart } from '../components/stats/ExamScoreChart';
import type { ScoredExam } from '../domain/exam/scoring';
import { useAppNavigation } from '../routes';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const RECENT_EXAM_COUNT = 3;

type Props = { exams: readonly ScoredExam[]; nowMs: number; hasChart?: boolean };

/** `exams` is oldest first. */
export function ExamScoresSection({ exams, nowMs, hasChart = true }: Props) {
  const navigation = useAppNavigation();
  const isExamsTab = useRoute().name === 'ExamsTab';
  const historyLink = { label: 'History', onPress: () => navigation.navigate('ExamHistory') };
  const recentExams = exams.slice(-RECENT_EXAM_COUNT).reverse();
  return (
    <>
      <SectionHeader
        title={hasChart ? 'Exam scores' : 'Recent'}
        link={exams.length > 0 ? historyLink : undefined}
      />
      {hasChart && exams.length > 1 && <ExamScoreChart exams={exams} />}
      <ListCard>
        {exams.length === 0 && (
          <ListRow
            leading={<IconTile icon={Timer} tone="primary" />}
            title="No exams yet"
            subtitle="A checkpoint shows where you stand."
            onPress={isExamsTab ? undefined : () => navigation.navigate('ExamsTab')}
          />
        )}
        {recentExams.map((exam) => (
          <ExamHistoryRow
            key={exam.id}
            exam={exam}
            nowMs={nowMs}
            onPress={() => navigation.navigate('ExamResults', { sessionId: exam.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
