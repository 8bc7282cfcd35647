import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useActions } from '../../state/hooks';
import { DestructiveDialog } from '../../ui/DestructiveDialog';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useAnnouncement } from '../../ui/useAnnouncement';

const SUBTITLES = {
  idle: undefined,
  confirming: undefined,
  deleting: 'Deleting…',
  deleted: 'History deleted',
  failed: "Couldn't finish deleting. Try again.",
};

export function DeleteHistoryRow() {
  const { deleteHistory } = useActions();
  const [status, setStatus] = useState<keyof typeof SUBTITLES>('idle');
  useAnnouncement(SUBTITLES[status] ?? null);

  async function confirmDeletion() {
    setStatus('deleting');
    setStatus((await deleteHistory()) ? 'deleted' : 'failed');
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Trash} tone="danger" />}
        title="Delete all history"
        titleColor="danger"
        subtitle={SUBTITLES[status]}
        trailing={null}
        onPress={() => setStatus('confirming')}
      />
      {status === 'confirming' && (
        <DestructiveDialog
          icon={Trash}
          title="Delete all history?"
          message="Your answers, exams, flashcard progress, drills and bookmarks will be gone for good. The questions and your settings stay."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
