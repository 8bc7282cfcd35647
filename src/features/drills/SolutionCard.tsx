import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { RichText } from '../../ui/RichText';
import { Row } from '../../ui/Stack';
import { StepNumber } from '../../ui/StepNumber';
import { Text } from '../../ui/Text';

type Props = Pick<ViewProps, 'onLayout'> & {
  steps: readonly string[];
  badge?: string;
  /** A diagram above the steps. */
  children?: ReactNode;
};

export function SolutionCard({ steps, badge, onLayout, children }: Props) {
  return (
    <Card gap={8} onLayout={onLayout}>
      <Row justify="space-between" gap={4} isWrapping>
        <Text role="heading" variant="subheading">
          Working
        </Text>
        {badge !== undefined && <Badge label={badge} />}
      </Row>
      {children}
      {steps.map((step, index) => (
        <Row key={index} gap={8} align="flex-start" accessible>
          <StepNumber number={index + 1} />
          <RichText text={step} variant="label" isFlexible />
        </Row>
      ))}
    </Card>
  );
}
