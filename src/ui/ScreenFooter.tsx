import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Stack } from './Stack';
import { SIZES } from './theme/themes';

/** `slim` and `side` are for a phone in landscape, where height is scarce. */
const VARIANTS = {
  regular: { width: '100%', maxContentWidth: SIZES.readingWidth, padding: 12 },
  slim: { width: '100%', maxContentWidth: 440, padding: 6 },
  side: { width: 320, maxContentWidth: '100%', padding: 12 },
} as const;

type Variant = keyof typeof VARIANTS;

type Props = { variant: Variant; bottomInset: number; children: ReactNode };

export function ScreenFooter({ variant, bottomInset, children }: Props) {
  const maxWidth = VARIANTS[variant].maxContentWidth;
  return (
    <View style={styles.footer(variant, bottomInset)}>
      <Stack box={{ width: '100%', maxWidth, alignSelf: 'center', flexShrink: 1, gap: 10 }}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: (variant: Variant, bottomInset: number) => ({
    width: VARIANTS[variant].width,
    justifyContent: 'flex-end',
    paddingHorizontal: SIZES.screenMargin,
    paddingTop: VARIANTS[variant].padding,
    paddingBottom: Math.max(bottomInset, VARIANTS[variant].padding),
    borderColor: theme.colors.border,
    borderTopWidth: variant === 'side' ? 0 : 1,
    borderLeftWidth: variant === 'side' ? 1 : 0,
    backgroundColor: theme.colors.surface,
  }),
}));
