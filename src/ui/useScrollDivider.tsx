import { useState } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** `divider` goes directly above a scroll view, and shows while its content is scrolled. */
export function useScrollDivider() {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    divider: isScrolled && <View style={styles.divider} />,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}

const styles = StyleSheet.create((theme) => ({
  // `marginTop` cancels `height`, so that the scroll view does not move.
  divider: { height: 1, marginTop: -1, backgroundColor: theme.colors.border },
}));
