import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { getItemNoun } from '../../components/ItemResultRow';
import { isExamSession, isGuidedSession, type Session } from '../../domain/history/session';
import { getItemSeed } from '../../domain/study/answers';
import { BookmarkButton } from '../../flows/BookmarkButton';
import type { RootScreenProps } from '../../routes';
import { useSession } from '../../state/hooks';
import { ButtonRow } from '../../ui/ButtonRow';
import { BackHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';
import { ItemReview } from './ItemReview';

const isReviewable = (session: Session) => isExamSession(session) || isGuidedSession(session);

export function ItemReviewScreen({ navigation, route }: RootScreenProps<'ItemReview'>) {
  const { sessionId, itemIndexes, itemIndex } = route.params;
  const session = useSession(sessionId, isReviewable);
  const item = session?.items[itemIndex];
  if (!session || !item) return null;

  const previousIndex = itemIndexes[itemIndexes.indexOf(itemIndex) - 1];
  const nextIndex = itemIndexes[itemIndexes.indexOf(itemIndex) + 1];
  return (
    <Screen
      contentKey={itemIndex}
      header={
        <BackHeader
          title={`${getItemNoun(item)} ${itemIndex + 1}/${session.items.length}`}
          onBack={navigation.goBack}
          trailing={item.kind === 'question' && <BookmarkButton questionId={item.questionId} />}
        />
      }
      footer={
        <ButtonRow
          buttons={[
            {
              label: 'Prev',
              icon: ChevronLeft,
              variant: 'secondary',
              isDisabled: previousIndex === undefined,
              onPress: () => navigation.setParams({ itemIndex: previousIndex }),
            },
            nextIndex === undefined
              ? { label: 'Done', onPress: navigation.goBack }
              : {
                  label: 'Next',
                  trailingIcon: ChevronRight,
                  onPress: () => navigation.setParams({ itemIndex: nextIndex }),
                },
          ]}
        />
      }
    >
      <ItemReview item={item} itemSeed={getItemSeed(session.shuffleSeed, itemIndex)} />
    </Screen>
  );
}
