import { getItemNoun } from '../../components/itemAppearance';
import { PrevNextButtons } from '../../components/PrevNextButtons';
import { isExamSession, isGuidedSession, type Session } from '../../domain/history/session';
import { getItemSeed } from '../../domain/study/answers';
import { BookmarkButton } from '../../flows/BookmarkButton';
import type { RootScreenProps } from '../../routes';
import { useSession } from '../../state/hooks';
import { BackHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useScrollTo } from '../../ui/useScrollTo';
import { ItemReview } from './ItemReview';

const isReviewable = (session: Session) => isExamSession(session) || isGuidedSession(session);

export function ItemReviewScreen({ navigation, route }: RootScreenProps<'ItemReview'>) {
  const { sessionId, itemIndexes, itemIndex } = route.params;
  const session = useSession(sessionId, isReviewable);
  const item = session?.items[itemIndex];
  const { scrollRef, scrollToOffset } = useScrollTo();
  useAnnouncement(item ? `${getItemNoun(item)} ${itemIndex + 1}` : null);
  if (!session || !item) return null;

  return (
    <Screen
      contentKey={itemIndex}
      scrollRef={scrollRef}
      header={
        <BackHeader
          title={`${getItemNoun(item)} ${itemIndex + 1}/${session.items.length}`}
          onBack={navigation.goBack}
          trailing={item.kind === 'question' && <BookmarkButton questionId={item.questionId} />}
        />
      }
      footer={
        <PrevNextButtons
          index={itemIndexes.indexOf(itemIndex)}
          itemCount={itemIndexes.length}
          finishButton={{ label: 'Done', onPress: navigation.goBack }}
          onChangeIndex={(index) => navigation.setParams({ itemIndex: itemIndexes[index] })}
        />
      }
    >
      <ItemReview
        item={item}
        itemSeed={getItemSeed(session.shuffleSeed, itemIndex)}
        onExpand={(y) => scrollToOffset(y, { isAnimated: true })}
      />
    </Screen>
  );
}
