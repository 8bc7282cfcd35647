import type { ViewStyle } from 'react-native';
import { Stack, type StackProps } from './Stack';
import type { ColorName } from './theme/colors';
import type { Theme } from './theme/themes';
import { useTheme } from './UiProvider';

type Props = StackProps & {
  background?: ColorName;
  /** Adds a border of width 1, unless `box` sets another width. */
  border?: ColorName;
  radius?: keyof Theme['radii'] | number;
};

/** A `Stack` with a background or a border, for content that is not itself pressable. */
export function Surface({ background, border, radius, box, ...stackProps }: Props) {
  const { colors, radii } = useTheme();
  const style: ViewStyle = {
    backgroundColor: background && colors[background],
    borderColor: border && colors[border],
    borderWidth: border && 1,
    borderRadius: typeof radius === 'string' ? radii[radius] : radius,
    ...box,
  };
  return <Stack box={style} {...stackProps} />;
}

/** The `box` of a `Surface` that is a square or a circle around one icon or number. */
export function getSquareBox(size: number) {
  return { width: size, height: size, alignItems: 'center', justifyContent: 'center' } as const;
}
