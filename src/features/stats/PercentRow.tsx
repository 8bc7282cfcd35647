import type { ReactNode } from 'react';
import { formatPercent } from '../../components/stats/formatPercent';
import { Chevron, ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Props = {
  title: string;
  subtitle: string;
  leading: ReactNode;
  percent: number | null;
  onPress: () => void;
};

export function PercentRow({ percent, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Row gap={4}>
          {percent !== null && (
            <Text variant="control" isTabular>
              {formatPercent(percent)}
            </Text>
          )}
          <Chevron />
        </Row>
      }
    />
  );
}
