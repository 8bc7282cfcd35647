import type { ScrollView, View } from 'react-native';

/** In the root view's coordinates, as are a gesture's `absoluteX` and `absoluteY`. */
export type Bounds = { left: number; top: number; right: number; bottom: number };

/** Resolves to null for a view that is not mounted. */
export function measureView(
  view: Pick<View, 'measure'> | null | undefined,
): Promise<Bounds | null> {
  if (!view) return Promise.resolve(null);
  return new Promise((resolve) =>
    view.measure((_x, _y, width, height, left, top) =>
      resolve({ left, top, right: left + width, bottom: top + height }),
    ),
  );
}

export function measureViewport(scrollView: ScrollView | null): Promise<Bounds | null> {
  return measureView(scrollView?.getNativeScrollRef());
}
