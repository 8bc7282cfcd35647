import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

export function Spinner({ label, size }: { label: string; size?: 'small' | 'large' }) {
  const { colors } = useUnistyles().theme;
  return <ActivityIndicator aria-label={label} size={size} color={colors.primary} />;
}
