import { createContext, use, useDeferredValue, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { HapticKind } from '../services/services';
import { createPressGuard } from './pressGuard';
import { themes, type Theme } from './theme/themes';
import { MAX_TEXT_SCALE } from './theme/typography';

type PlayHaptic = (kind: HapticKind) => void;

const ThemeContext = createContext<Theme>(themes.light);
const TextScaleContext = createContext(1);
const HapticsContext = createContext<PlayHaptic>(() => {});
const PressGuardContext = createContext(createPressGuard());

type Props = { textScale: number; playHaptic: PlayHaptic; children: ReactNode };

export function UiProvider({ textScale, playHaptic, children }: Props) {
  const [pressGuard] = useState(createPressGuard);
  const totalTextScale = Math.min(textScale * useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  // The hook's own `theme` is a new proxy on each render, which would update every consumer.
  const theme = themes[useUnistyles().rt.themeName ?? 'light'];
  return (
    <PressGuardContext value={pressGuard}>
      <HapticsContext value={playHaptic}>
        <TextScaleContext value={totalTextScale}>
          <ThemeContext value={theme}>{children}</ThemeContext>
        </TextScaleContext>
      </HapticsContext>
    </PressGuardContext>
  );
}

type BoundaryProps = { isDeferred: boolean; children: ReactNode };

/** While `isDeferred`, a new theme or text scale reaches `children` in a render that input can interrupt. */
export function AppearanceBoundary({ isDeferred, children }: BoundaryProps) {
  const theme = useTheme();
  const textScale = useTextScale();
  const deferredTheme = useDeferredValue(theme);
  const deferredTextScale = useDeferredValue(textScale);
  return (
    <TextScaleContext value={isDeferred ? deferredTextScale : textScale}>
      <ThemeContext value={isDeferred ? deferredTheme : theme}>{children}</ThemeContext>
    </TextScaleContext>
  );
}

/** For theme values outside a style sheet, such as SVG props. All callers share one listener. */
export function useTheme(): Theme {
  return use(ThemeContext);
}

/**
 * The product of the app's text size and the system's. Callers set `allowFontScaling={false}`:
 * Android's own scaling ignores `maxFontSizeMultiplier` for `lineHeight`.
 */
export function useTextScale(): number {
  return use(TextScaleContext);
}

/** The returned function does nothing while haptics are off. */
export function useHaptics(): PlayHaptic {
  return use(HapticsContext);
}

export function usePressGuard() {
  return use(PressGuardContext);
}
