import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { getScoreAppearance } from '../../components/stats/scoreAppearance';
import { useAppNavigation } from '../../routes';
import type { ButtonProps } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { ProgressRing } from '../../ui/ProgressRing';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

const HEADLINES = { low: 'Gaps found', medium: 'Good progress', high: 'Strong session' };

type Props = {
  successCount: number;
  totalCount: number;
  successLabel: string;
  message: string;
  nextAction?: ButtonProps;
  children: ReactNode;
};

export function SummaryLayout({
  successCount,
  totalCount,
  successLabel,
  message,
  nextAction,
  children,
}: Props) {
  const navigation = useAppNavigation();
  const { isLandscapePhone } = useLayout();
  const textAlign = isLandscapePhone ? 'left' : 'center';
  const percent = (100 * successCount) / Math.max(totalCount, 1);
  const { color, level } = getScoreAppearance(percent);
  const doneAction = { label: 'Done', onPress: navigation.goBack };
  return (
    <Screen
      header={<IconButton icon={X} label="Close summary" onPress={navigation.goBack} />}
      footer={
        <ButtonRow
          buttons={
            nextAction ? [{ ...doneAction, variant: 'secondary' }, nextAction] : [doneAction]
          }
        />
      }
    >
      <Stack
        gap={isLandscapePhone ? 24 : 12}
        align="center"
        justify="center"
        isHorizontal={isLandscapePhone}
      >
        <ProgressRing percent={percent} diameter={150} strokeWidth={12} color={color}>
          <Text variant="title" isTabular>
            {successCount}/{totalCount}
          </Text>
          <Text variant="caption" color="textSecondary">
            {successLabel}
          </Text>
        </ProgressRing>
        <Stack gap={4} box={{ flexShrink: 1 }}>
          <Text role="heading" variant="title" align={textAlign}>
            {totalCount === 0 ? 'Session finished' : HEADLINES[level]}
          </Text>
          <Text variant="label" color="textSecondary" align={textAlign}>
            {message}
          </Text>
        </Stack>
      </Stack>
      {children}
    </Screen>
  );
}
