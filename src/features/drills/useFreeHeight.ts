import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../ui/useLayout';

/** The height of the safe areas, the header and the tallest options, at the default text size. */
const RESERVED_HEIGHT = 640;
const MAX_HEIGHT = 320;

/** The height that a problem can take without pushing its answer out of the viewport. */
export function useFreeHeight(): number {
  const { totalTextScale } = useLayout();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT * totalTextScale;
  return Math.min(Math.max(freeHeight, 0), MAX_HEIGHT);
}
