import { useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';

type Selection = { start: number; end: number };

type Options<Name> = {
  initialName: Name | null;
  getText: (name: Name) => string;
  setText: (name: Name, text: string) => void;
};

/**
 * Connects a `Keypad` to `TextField`s. They stay real text inputs, so paste, hardware keyboards
 * and screen readers work, and a key types at the caret of the active one.
 */
export function useKeypadInput<Name extends string>({
  initialName,
  getText,
  setText,
}: Options<Name>) {
  const [activeName, setActiveName] = useState(initialName);
  // Null while the caret is at the end, where the input keeps it without being told.
  const [selection, setSelection] = useState<Selection | null>(null);
  const activeInputRef = useRef<TextInput>(null);
  useEffect(() => activeInputRef.current?.focus(), [activeName]);

  function updateSelection(next: Selection, text: string) {
    setSelection(next.start >= text.length ? null : next);
  }

  function activateField(name: Name | null) {
    if (name === activeName) return;
    if (name === null) activeInputRef.current?.blur();
    setActiveName(name);
    setSelection(null);
  }

  /** Replaces the selected text, or else the `deleteCount` characters before the caret. */
  function replaceAtCaret(insertedText: string, deleteCount: number) {
    if (activeName === null) return;
    const text = getText(activeName);
    const { start, end } = selection ?? { start: text.length, end: text.length };
    const prefix =
      text.slice(0, start < end ? start : Math.max(0, start - deleteCount)) + insertedText;
    const editedText = prefix + text.slice(end);
    setText(activeName, editedText);
    updateSelection({ start: prefix.length, end: prefix.length }, editedText);
  }

  function getFieldProps(name: Name) {
    const isActive = name === activeName;
    return {
      ref: isActive ? activeInputRef : undefined,
      isActive,
      showSoftInputOnFocus: false,
      selection: isActive && selection ? selection : undefined,
      onFocus: () => activateField(name),
      onChangeText: (text: string) => setText(name, text),
      onSelectionChange: ({ nativeEvent }: TextInputSelectionChangeEvent) => {
        if (isActive) updateSelection(nativeEvent.selection, getText(name));
      },
    };
  }

  const keypadProps = {
    onInsert: (text: string) => replaceAtCaret(text, 0),
    onDelete: () => replaceAtCaret('', 1),
    onClear: () => activeName !== null && setText(activeName, ''),
  };
  return { activeName, activateField, getFieldProps, keypadProps };
}
