import { format } from 'date-fns/format';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { summarizeHistory, type Backup, type HistorySummary } from '../../domain/backup/backup';
import { hasExamConflict, hasNewerSettings } from '../../domain/backup/planRestore';
import { formatInteger } from '../../domain/text/format';
import { useStoreState } from '../../state/hooks';
import { Callout } from '../../ui/Callout';
import { Card } from '../../ui/Card';
import { DialogPanel } from '../../ui/Dialog';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';

const TITLE = 'Restore this backup?';

const SUMMARY_ROWS: { label: string; field: keyof HistorySummary }[] = [
  { label: 'Answers', field: 'answerCount' },
  { label: 'Exam results', field: 'examCount' },
  { label: 'Flashcard reviews', field: 'cardReviewCount' },
  { label: 'Drill attempts', field: 'drillAttemptCount' },
  { label: 'Lab tickets', field: 'labCount' },
  { label: 'Bookmarks', field: 'bookmarkCount' },
];

function SummaryRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="label" color="textSecondary" isFlexible>
        {label}
      </Text>
      <Text variant="label" weight="semibold" isTabular>
        {value}
      </Text>
    </Row>
  );
}

function BackupContents({ summary }: { summary: HistorySummary }) {
  const { isLandscapePhone } = useLayout();
  const columns = isLandscapePhone
    ? [SUMMARY_ROWS.slice(0, 3), SUMMARY_ROWS.slice(3)]
    : [SUMMARY_ROWS];
  return (
    <Card paddingVertical={isLandscapePhone ? 8 : 12}>
      <Row gap={24} align="flex-start">
        {columns.map((rows, index) => (
          <Stack key={index} gap={4} isFlexible>
            {rows.map(({ label, field }) => (
              <SummaryRow key={field} label={label} value={formatInteger(summary[field])} />
            ))}
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

type Props = { backup: Backup; onConfirm: () => void; onCancel: () => void };

export function BackupPreviewPanel({ backup, onConfirm, onCancel }: Props) {
  const summary = useMemo(() => summarizeHistory(backup.history), [backup]);
  const replacesSettings = useStoreState((state) => hasNewerSettings(state, backup));
  const discardsExam = useStoreState((state) => hasExamConflict(state, backup));
  useAnnouncement(TITLE);

  return (
    <DialogPanel
      icon={FolderOpen}
      tone="teal"
      title={TITLE}
      message={`Saved on ${format(backup.createdAt, "d MMM yyyy 'at' HH:mm")}.`}
      buttons={[
        { label: 'Restore', onPress: onConfirm },
        { label: 'Cancel', variant: 'plain', onPress: onCancel },
      ]}
    >
      {discardsExam && (
        <Callout
          icon={TriangleAlert}
          tone="warning"
          title="Two open exams"
          message="This device and the backup each have one. The one started earlier will be discarded."
        />
      )}
      <BackupContents summary={summary} />
      <Text variant="label" color="textSecondary">
        It is added to your history, and newer work is kept.{' '}
        {replacesSettings ? 'Its settings replace yours.' : 'Your settings stay as they are.'}
      </Text>
    </DialogPanel>
  );
}
