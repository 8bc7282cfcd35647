import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppearanceBoundary } from '../ui/UiProvider';

/** A screen without focus applies a new theme or text size after the focused screen is painted. */
export function ScreenAppearance({ children }: { children: ReactNode }) {
  return <AppearanceBoundary isDeferred={!useIsFocused()}>{children}</AppearanceBoundary>;
}
