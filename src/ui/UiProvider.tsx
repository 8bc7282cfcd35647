import { createContext, use, useState, type ReactNode } from 'react';
import type { HapticKind } from '../services/services';
import { createPressGuard } from './pressGuard';

type PlayHaptic = (kind: HapticKind) => void;

const TextScaleContext = createContext(1);
const HapticsContext = createContext<PlayHaptic>(() => {});
const PressGuardContext = createContext(createPressGuard());

type Props = { textScale: number; playHaptic: PlayHaptic; children: ReactNode };

export function UiProvider({ textScale, playHaptic, children }: Props) {
  const [pressGuard] = useState(createPressGuard);
  return (
    <PressGuardContext value={pressGuard}>
      <HapticsContext value={playHaptic}>
        <TextScaleContext value={textScale}>{children}</TextScaleContext>
      </HapticsContext>
    </PressGuardContext>
  );
}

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
