import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { RichText } from '../../ui/RichText';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Props = Pick<ViewProps, 'onLayout'> & {
  steps: readonly string[];
  badge?: string;
  /** A diagram above the steps. */
  children?: ReactNode;
};

export function SolutionCard({ steps, badge, onLayout, children }: Props) {
  return (
    <View onLayout={onLayout}>
      <Card gap={8}>
        <Row justify="space-between" gap={4} isWrapping>
          <Text role="heading" variant="subheading">
            Working
          </Text>
          {badge !== undefined && <Badge label={badge} />}
        </Row>
        {children}
        {steps.map((step, index) => (
          <Row key={index} gap={8} align="flex-start" accessible>
            <View style={styles.stepNumber}>
              <Text variant="badge" color="textSecondary">
                {index + 1}
              </Text>
            </View>
            <RichText text={step} variant="label" isFlexible />
          </Row>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
