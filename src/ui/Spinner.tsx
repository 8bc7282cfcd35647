import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from './theme/colors';

type Props = { label: string; size?: 'small' | 'large'; color?: ColorName };

export function Spinner({ label, size, color = 'primary' }: Props) {
  const { colors } = useUnistyles().theme;
  // `ActivityIndicator` does not map `aria-label` to the native prop.
  return (
    <ActivityIndicator accessible accessibilityLabel={label} size={size} color={colors[color]} />
  );
}
