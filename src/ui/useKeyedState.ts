import { useState } from 'react';

/** State that is `initialValue` again once `key` changes, without remounting its component. */
export function useKeyedState<Value>(key: string | number, initialValue: Value) {
  const [state, setState] = useState({ key, value: initialValue });
  if (state.key !== key) setState({ key, value: initialValue });
  return [state.value, (value: Value) => setState({ key, value })] as const;
}
