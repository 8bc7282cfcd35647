import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from './theme/colors';

export function Divider({ color = 'border' }: { color?: ColorName }) {
  return <View style={styles.divider(color)} />;
}

const styles = StyleSheet.create((theme) => ({
  divider: (color: ColorName) => ({ height: 1, backgroundColor: theme.colors[color] }),
}));
