import type { FlexStyle, ViewProps, ViewStyle } from 'react-native';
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
  const style: ViewStyle = {
    gap,
    alignItems: align,
    justifyContent: justify,
    flexDirection: isHorizontal ? 'row' : 'column',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    flex: isFlexible ? 1 : undefined,
  };
  return <PlainView style={style} {...viewProps} />;
}

export function Row(props: Omit<Props, 'isHorizontal'>) {
  return <Stack isHorizontal align="center" {...props} />;
}
