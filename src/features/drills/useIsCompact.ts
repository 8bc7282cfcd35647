import { useLayout } from '../../ui/useLayout';

/** True on a small screen or with large text, where the problem and its answer need all the height. */
export function useIsCompact(): boolean {
  const { isShort, isNarrow } = useLayout();
  return isShort || isNarrow;
}
