import { ActivityIndicator } from 'react-native';
import type { ColorName } from './theme/colors';
import { useTheme } from './UiProvider';

type Props = { label: string; size?: 'small' | 'large'; color?: ColorName };

export function Spinner({ label, size, color = 'primary' }: Props) {
  const { colors } = useTheme();
  // `ActivityIndicator` does not map `aria-label` to the native prop.
  return (
    <ActivityIndicator accessible accessibilityLabel={label} size={size} color={colors[color]} />
  );
}
