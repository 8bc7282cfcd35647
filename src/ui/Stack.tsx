import type { ComponentPropsWithRef } from 'react';
import type { FlexStyle, ViewStyle } from 'react-native';
import { PlainView } from './plainElements';
import type { Spacing } from './theme/themes';

type Arrangement = {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  isHorizontal?: boolean;
  isWrapping?: boolean;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
  /** Padding, margins, size and position, as a plain object: not a style from a style sheet. */
  box?: FlexStyle;
};

export type StackProps = Omit<ComponentPropsWithRef<typeof PlainView>, 'style'> & Arrangement;

/** The view for all layout that does not depend on the theme. */
export function Stack({
  gap = 12,
  align,
  justify,
  isHorizontal,
  isWrapping,
  isFlexible,
  box,
  ...viewProps
}: StackProps) {
  const style: ViewStyle = {
    gap,
    alignItems: align,
    justifyContent: justify,
    flexDirection: isHorizontal ? 'row' : 'column',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    flex: isFlexible ? 1 : undefined,
    ...box,
  };
  return <PlainView style={style} {...viewProps} />;
}

export function Row(props: Omit<StackProps, 'isHorizontal'>) {
  return <Stack isHorizontal align="center" {...props} />;
}
