import { View, type FlexStyle, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Spacing } from './theme/themes';

type Arrangement = {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  isHorizontal?: boolean;
  isWrapping?: boolean;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
};

type Props = Omit<ViewProps, 'style'> & Arrangement;

export function Stack({
  gap = 12,
  align,
  justify,
  isHorizontal,
  isWrapping,
  isFlexible,
  ...viewProps
}: Props) {
  const arrangement = { gap, align, justify, isHorizontal, isWrapping, isFlexible };
  return <View style={styles.stack(arrangement)} {...viewProps} />;
}

export function Row(props: Omit<Props, 'isHorizontal'>) {
  return <Stack isHorizontal align="center" {...props} />;
}

const styles = StyleSheet.create({
  stack: ({ gap, align, justify, isHorizontal, isWrapping, isFlexible }: Arrangement) => ({
    gap,
    alignItems: align,
    justifyContent: justify,
    flexDirection: isHorizontal ? 'row' : 'column',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    flex: isFlexible ? 1 : undefined,
  }),
});
