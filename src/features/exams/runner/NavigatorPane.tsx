import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import type { ExamActor } from '../../../domain/exam/examMachine';
import { Stack } from '../../../ui/Stack';
import { FLAG_OVERHANG, getScrollOffset, NavigatorGrid } from './NavigatorGrid';
import { useExamItems } from './useExamItems';

/** The content width of a `Screen`'s side footer. */
export const NAVIGATOR_PANE_WIDTH = 287;

// A scroll view clips its content, so it extends under the last column's flags.
const SCROLL_STYLE = { marginRight: -FLAG_OVERHANG };

/** The navigator beside a question. It scrolls to follow the current item. */
export function NavigatorPane({ actor }: { actor: ExamActor }) {
  const { items, currentIndex, openItem } = useExamItems(actor);
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = getScrollOffset(currentIndex, NAVIGATOR_PANE_WIDTH);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset]);
  return (
    <ScrollView ref={scrollRef} style={SCROLL_STYLE}>
      <NavigatorGrid
        items={items}
        currentIndex={currentIndex}
        width={NAVIGATOR_PANE_WIDTH}
        onOpen={openItem}
      />
    </ScrollView>
  );
}

/** Screen readers skip it, so that Next follows the options. They use the navigator sheet. */
export function FooterNavigator({ actor }: { actor: ExamActor }) {
  return (
    <Stack
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      box={{ flexShrink: 1 }}
    >
      <NavigatorPane actor={actor} />
    </Stack>
  );
}
