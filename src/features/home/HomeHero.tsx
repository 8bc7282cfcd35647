import Network from 'lucide-react-native/icons/network';
import Play from 'lucide-react-native/icons/play';
import { domains } from '../../catalog/blueprint';
import type { History } from '../../domain/history/history';
import { QUICK_PRACTICE_QUESTION_COUNT, useStudyFlow } from '../../flows/useStudyFlow';
import { selectOpenStudySession } from '../../state/selectors';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { IconTile } from '../../ui/IconTile';
import { NodeGraph } from '../../ui/NodeGraph';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { HeroScore } from './HeroScore';

function Welcome() {
  return (
    <>
      <Stack box={{ position: 'absolute', top: 0, right: -6 }}>
        <NodeGraph color="heroTextSecondary" opacity={0.3} />
      </Stack>
      <IconTile icon={Network} tone="heroAccent" size="large" />
      <Stack gap={8}>
        <Text role="heading" variant="heading" color="heroText">
          {'No answers yet.\nStart a guided session.'}
        </Text>
        <Text variant="caption" color="heroTextSecondary">
          {QUICK_PRACTICE_QUESTION_COUNT} questions across all {domains.length} domains. Everything
          stays on this device.
        </Text>
      </Stack>
    </>
  );
}

type Props = { history: History; nowMs: number; hasResults: boolean };

export function HomeHero({ history, nowMs, hasResults }: Props) {
  const { openSession, startPractice } = useStudyFlow();
  const studySession = selectOpenStudySession(history.sessions);
  const buttonIcon = useLayout().isNarrowWithLargeText ? undefined : Play;

  return (
    <HeroCard>
      {hasResults ? <HeroScore history={history} nowMs={nowMs} /> : <Welcome />}
      {studySession ? (
        <Button
          variant="hero"
          icon={buttonIcon}
          label={`Continue session · ${studySession.currentIndex + 1} of ${studySession.items.length}`}
          caption={studySession.mode === 'flashcards' ? 'Flashcards' : undefined}
          onPress={() => openSession(studySession)}
        />
      ) : (
        <Button
          variant="hero"
          icon={buttonIcon}
          label="Start a guided session"
          onPress={() => startPractice()}
        />
      )}
    </HeroCard>
  );
}
