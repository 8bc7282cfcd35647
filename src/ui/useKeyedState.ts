import { useState } from 'react';

/** State that is `initialValue` again once `key` changes, without remounting its component. */
export function useKeyedState<Value>(key: unknown, initialValue: Value) {
  const [previousKey, setPreviousKey] = useState(key);
  const [value, setValue] = useState(initialValue);
  if (key === previousKey) return [value, setValue] as const;
  setPreviousKey(key);
  setValue(initialValue);
  return [initialValue, setValue] as const;
}
