import Network from 'lucide-react-native/icons/network';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { domains } from '../../catalog/blueprint';
import { formatPercent } from '../../components/stats/scoreAppearance';
import { HeroScoreRing } from '../../components/stats/scoreRings';
import type { Session } from '../../domain/history/session';
import { getAccuracyPercent } from '../../domain/stats/tally';
import { formatCount } from '../../domain/text/format';
import { QUICK_PRACTICE_QUESTION_COUNT, useStudyFlow } from '../../flows/useStudyFlow';
import { selectAccuracy, selectOpenStudySession, selectScoredExams } from '../../state/selectors';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { IconTile } from '../../ui/IconTile';
import { NodeGraph } from '../../ui/NodeGraph';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function Welcome() {
  return (
    <>
      <View style={styles.graph}>
        <NodeGraph color="heroTextSecondary" opacity={0.3} />
      </View>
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

export function HomeHero({ sessions }: { sessions: readonly Session[] }) {
  const { openSession, startPractice } = useStudyFlow();
  const { overall } = selectAccuracy(sessions);
  const percent = getAccuracyPercent(overall);
  const lastExam = selectScoredExams(sessions).at(-1);
  const studySession = selectOpenStudySession(sessions);

  return (
    <HeroCard>
      {percent === null && !lastExam ? (
        <Welcome />
      ) : (
        <Row gap={16}>
          <HeroScoreRing percent={percent ?? 0} />
          <Stack gap={2} isFlexible>
            <Text variant="caption" color="heroTextSecondary">
              Overall accuracy
            </Text>
            <Text variant="heading" color="heroText">
              {formatCount(overall.attemptCount, 'answer')}
            </Text>
            <Text variant="caption" color="heroTextSecondary">
              {lastExam ? `Last exam ${formatPercent(lastExam.scorePercent)}` : 'No exam taken yet'}
            </Text>
          </Stack>
        </Row>
      )}
      {studySession ? (
        <Button
          variant="hero"
          icon={Play}
          label={`Continue session · ${studySession.currentIndex + 1} of ${studySession.items.length}`}
          onPress={() => openSession(studySession)}
        />
      ) : (
        <Button
          variant="hero"
          icon={Play}
          label="Start a guided session"
          onPress={() => startPractice()}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ graph: { position: 'absolute', top: 0, right: -6 } });
