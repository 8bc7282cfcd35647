import BookOpen from 'lucide-react-native/icons/book-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { getObjectiveLabelOfTopic } from '../../catalog/blueprint';
import { findNote } from '../../catalog/notes';
import { getReadingMinutes } from '../../domain/reference/blockText';
import type { ReferenceScreenProps } from '../../routes';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ArticleBody } from './ArticleBody';
import { ArticleTitle } from './ArticleTitle';
import { PracticeTopicButton } from './PracticeTopicButton';
import { ReferenceHeader } from './ReferenceHeader';

export function TopicNoteScreen({ route }: ReferenceScreenProps<'TopicNote'>) {
  const { topic } = route.params;
  const note = findNote(topic);
  if (!note) {
    return (
      <Screen header={<ReferenceHeader />}>
        <EmptyState
          icon={BookOpen}
          title="Note unavailable"
          message="This topic is no longer in the app. Search for its subject instead."
        />
      </Screen>
    );
  }
  return (
    <Screen
      contentKey={topic}
      header={<ReferenceHeader />}
      footer={<PracticeTopicButton topic={topic} />}
    >
      <ArticleTitle
        title={topic}
        caption={`${getObjectiveLabelOfTopic(topic)} · ${getReadingMinutes(note)} min read`}
      />
      <ArticleBody blocks={note.blocks}>
        <Callout
          icon={TriangleAlert}
          tone="warning"
          title="Easy to mix up"
          message={note.confusion}
        />
      </ArticleBody>
    </Screen>
  );
}
