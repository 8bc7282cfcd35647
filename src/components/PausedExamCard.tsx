import Pause from 'lucide-react-native/icons/pause';
import { EXAM_FORMATS } from '../domain/exam/examFormats';
import type { ExamSession } from '../domain/history/session';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useLayout } from '../ui/useLayout';
import { describeExamProgress } from './describeExamProgress';

export function PausedExamCard({ exam, onResume }: { exam: ExamSession; onResume: () => void }) {
  const { isNarrow } = useLayout();
  return (
    <Card tone="warning" paddingVertical={4}>
      <ListRow
        leading={!isNarrow && <IconTile icon={Pause} tone="warning" isOnTintedCard />}
        title={`${EXAM_FORMATS[exam.mode].title} paused`}
        subtitle={describeExamProgress(exam)}
        trailing={<Button label="Resume" isSmall onPress={onResume} />}
      />
    </Card>
  );
}
