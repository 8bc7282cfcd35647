import { ExamHistoryRow } from '../components/stats/ExamHistoryRow';
import type { ScoredExam } from '../domain/exam/scoring';
import { useAppNavigation } from '../routes';
import { ListCard } from '../ui/ListCard';

const RECENT_EXAM_COUNT = 3;

/** `exams` is oldest first. */
export function RecentExams({ exams, nowMs }: { exams: readonly ScoredExam[]; nowMs: number }) {
  const navigation = useAppNavigation();
  const recentExams = exams.slice(-RECENT_EXAM_COUNT).reverse();
  return (
    <ListCard>
      {recentExams.map((exam) => (
        <ExamHistoryRow
          key={exam.id}
          exam={exam}
          nowMs={nowMs}
          onPress={() => navigation.navigate('ExamResults', { sessionId: exam.id })}
        />
      ))}
    </ListCard>
  );
}
