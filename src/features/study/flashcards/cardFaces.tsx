import { useRef } from 'react';
import { Pressable, ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { findDomainOfObjective, getObjectiveLabel } from '../../../catalog/blueprint';
import { getDomainAppearance } from '../../../components/domainAppearance';
import { QuestionStem } from '../../../components/question/QuestionStem';
import type { Question } from '../../../domain/content/question';
import { formatList, stripMarkup } from '../../../domain/text/format';
import { QuestionReferences } from '../../../flows/QuestionReferences';
import { Badge } from '../../../ui/Badge';
import { Divider } from '../../../ui/Divider';
import { RichText } from '../../../ui/RichText';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';

const SECTION_GAP = 16;

function CardQuestion({ question }: { question: Question }) {
  const domain = findDomainOfObjective(question.objectiveId);
  return (
    <>
      <Row>
        <Badge
          label={getObjectiveLabel(question.objectiveId)}
          icon={domain && getDomainAppearance(domain).icon}
        />
      </Row>
      <QuestionStem question={question} />
    </>
  );
}

type FrontProps = { question: Question; isDisabled: boolean; onPress: () => void };

/** Screen readers read the text, and use the "Show answer" button instead of the press. */
export function CardFront({ question, isDisabled, onPress }: FrontProps) {
  return (
    <View style={styles.face}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Pressable
          accessible={false}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.content}
        >
          <CardQuestion question={question} />
          <Stack box={{ marginTop: 'auto' }}>
            <Text variant="caption" color="textSecondary" align="center">
              Answer in your head, then tap the card
            </Text>
          </Stack>
        </Pressable>
      </ScrollView>
    </View>
  );
}

export function CardBack({ question }: { question: Question }) {
  const scrollRef = useRef<ScrollView>(null);
  const keyOptions = question.options.filter(({ id }) => question.correctIds.includes(id));
  const announcement = `Answer: ${formatList(keyOptions.map(({ text }) => stripMarkup(text)))}`;
  useAnnouncement(announcement);

  function scrollToAnswer({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SECTION_GAP, animated: false });
  }

  return (
    <View style={styles.face}>
      <ScrollView ref={scrollRef} tabIndex={0}>
        <View style={styles.content}>
          <CardQuestion question={question} />
          <Divider />
          <Stack gap={2} onLayout={scrollToAnswer}>
            <Text variant="caption" weight="semibold" color="success">
              {keyOptions.length === 1 ? 'Answer' : 'Answers'}
            </Text>
            {keyOptions.map(({ id, text }) => (
              <RichText key={id} text={text} variant="heading" weight="bold" />
            ))}
          </Stack>
          <RichText text={question.explanation} color="textSecondary" />
          <QuestionReferences question={question} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  face: {
    flex: 1,
    borderRadius: theme.radii.hero,
    borderWidth: 1,
    borderColor: theme.colors.border,
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.control,
  },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SECTION_GAP, padding: 20 },
}));
