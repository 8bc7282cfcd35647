import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReviewQueueName } from '../domain/review/reviewQueues';
import type { Tone } from '../ui/theme/colors';

export type QueueAppearance = { title: string; description: string; icon: LucideIcon; tone: Tone };

export const REVIEW_QUEUE_APPEARANCES: Record<ReviewQueueName, QueueAppearance> = {
  missed: {
    title: 'Missed',
    description: 'Wrong or left blank last time.',
    icon: CircleX,
    tone: 'danger',
  },
  lowConfidence: {
    title: 'Low confidence',
    description: 'Right or wrong, you were unsure.',
    icon: CircleQuestionMark,
    tone: 'primary',
  },
  confidentlyIncorrect: {
    title: 'Confidently incorrect',
    description: 'You were sure. Fix these first.',
    icon: TriangleAlert,
    tone: 'warning',
  },
};

export const BOOKMARK_QUEUE_APPEARANCE: QueueAppearance = {
  title: 'Bookmarked',
  description: 'Questions you saved.',
  icon: Bookmark,
  tone: 'violet',
};
