const KEYBOARD_PROP_NAMES: unknown[] = ['keyboardShouldPersistTaps', 'keyboardDismissMode'];

/** LegendList's web build passes these `ScrollView` props to a `div`, and React warns of each. */
export function ignoreKeyboardPropWarnings(): void {
  const logError = console.error;
  console.error = (...parameters: unknown[]) => {
    const [, propName] = parameters;
    if (!KEYBOARD_PROP_NAMES.includes(propName)) logError(...parameters);
  };
}
