import Timer from 'lucide-react-native/icons/timer';
import { ExamScoreChart } from '../components/stats/ExamScoreChart';
import type { ScoredExam } from '../domain/exam/scoring';
import { useAppNavigation } from '../routes';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { RecentExams } from './RecentExams';

export function ExamScoresSection({
  exams,
  nowMs,
}: {
  exams: readonly ScoredExam[];
  nowMs: number;
}) {
  const navigation = useAppNavigation();
  const historyLink = { label: 'History', onPress: () => navigation.navigate('ExamHistory') };
  return (
    <>
      <SectionHeader title="Exam scores" link={exams.length > 0 ? historyLink : undefined} />
      {exams.length > 1 && <ExamScoreChart exams={exams} />}
      {exams.length > 0 ? (
        <RecentExams exams={exams} nowMs={nowMs} />
      ) : (
        <ListCard>
          <ListRow
            leading={<IconTile icon={Timer} tone="primary" />}
            title="No exams yet"
            subtitle="A checkpoint shows where you stand."
            onPress={() => navigation.navigate('ExamsTab')}
          />
        </ListCard>
      )}
    </>
  );
}
