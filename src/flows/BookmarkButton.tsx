import Bookmark from 'lucide-react-native/icons/bookmark';
import { useActions, useStoreState } from '../state/hooks';
import { IconButton } from '../ui/IconButton';

export function BookmarkButton({ questionId }: { questionId: string }) {
  const { toggleBookmark } = useActions();
  const isBookmarked = useStoreState(({ history }) =>
    history.bookmarks.some(
      (bookmark) => bookmark.questionId === questionId && bookmark.isBookmarked,
    ),
  );
  return (
    <IconButton
      icon={Bookmark}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      tone={isBookmarked ? 'violet' : undefined}
      isFilled={isBookmarked}
      isSelection
      onPress={() => toggleBookmark(questionId)}
    />
  );
}
