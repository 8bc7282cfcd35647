import { Children, Fragment, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { Surface } from './Surface';
import { SIZES } from './theme/themes';
import { useTheme } from './UiProvider';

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
  const { radii } = useTheme();
  const topRadius = isFirst ? radii.card : 0;
  const bottomRadius = isLast ? radii.card : 0;
  const box: ViewStyle = {
    marginBottom: isLast ? SIZES.cardGap : 0,
    paddingHorizontal: 16,
    borderTopWidth: isFirst ? 1 : 0,
    borderBottomWidth: isLast ? 1 : 0,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return (
    <Surface gap={0} background="surface" border={isOutlined ? 'primary' : 'border'} box={box}>
      {!isFirst && <Divider />}
      {children}
    </Surface>
  );
}
