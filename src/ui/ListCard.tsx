import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { Divider } from './Divider';
import { SIZES } from './theme/themes';

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card gap={0} paddingVertical={2}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type SegmentProps = {
  isFirst: boolean;
  isLast: boolean;
  isOutlined?: boolean;
  children: ReactNode;
};

/** One row of a virtualized list, drawn so that consecutive rows look like one `ListCard`. */
export function ListCardSegment({ isFirst, isLast, isOutlined = false, children }: SegmentProps) {
  return (
    <View style={styles.segment(isFirst, isLast, isOutlined)}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  segment: (isFirst: boolean, isLast: boolean, isOutlined: boolean) => ({
    marginBottom: isLast ? SIZES.cardGap : 0,
    paddingHorizontal: 16,
    borderColor: isOutlined ? theme.colors.primary : theme.colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopWidth: isFirst ? 1 : 0,
    borderBottomWidth: isLast ? 1 : 0,
    borderTopLeftRadius: isFirst ? theme.radii.card : 0,
    borderTopRightRadius: isFirst ? theme.radii.card : 0,
    borderBottomLeftRadius: isLast ? theme.radii.card : 0,
    borderBottomRightRadius: isLast ? theme.radii.card : 0,
    backgroundColor: theme.colors.surface,
  }),
}));
