import { useEffect, useRef } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';
import { useKeyedState } from './useKeyedState';

type Selection = { start: number; end: number };

type Options<Name> = {
  initialName: Name | null;
  /** A new key activates `initialName` again, and puts every caret at the end of its field. */
  resetKey?: number;
  getText: (name: Name) => string;
  setText: (name: Name, text: string) => void;
};

/**
 * Connects a `Keypad` to `TextField`s. They stay real text inputs, so paste, hardware keyboards
 * and screen readers work, and a key types at the caret of the active one.
 */
export function useKeypadInput<Name extends string>({
  initialName,
  resetKey,
  getText,
  setText,
}: Options<Name>) {
  const [activeName, setActiveName] = useKeyedState(resetKey, initialName);
  // A field has no entry while its caret is at the end, which is the input's default.
  const selectionsRef = useRef(new Map<Name, Selection>());
  // Set only by an edit inside the text. Echoing a late native event would move the caret back.
  const [requestedSelection, setRequestedSelection] = useKeyedState<Selection | undefined>(
    resetKey,
    undefined,
  );
  const activeInputRef = useRef<TextInput>(null);
  useEffect(() => selectionsRef.current.clear(), [resetKey]);
  useEffect(() => activeInputRef.current?.focus(), [activeName, resetKey]);

  function storeSelection(name: Name, selection: Selection, text: string) {
    if (selection.start < text.length) selectionsRef.current.set(name, selection);
    else selectionsRef.current.delete(name);
  }

  function applyEdit(name: Name, text: string, caretIndex: number) {
    setText(name, text);
    storeSelection(name, { start: caretIndex, end: caretIndex }, text);
    setRequestedSelection(selectionsRef.current.get(name));
  }

  function activateField(name: Name | null) {
    if (name === activeName) return;
    if (name === null) activeInputRef.current?.blur();
    setActiveName(name);
    setRequestedSelection(undefined);
  }

  /** Replaces the selected text, or else the `deleteCount` characters before the caret. */
  function replaceAtCaret(insertedText: string, deleteCount: number) {
    if (activeName === null) return;
    const text = getText(activeName);
    const { start, end } = selectionsRef.current.get(activeName) ?? {
      start: text.length,
      end: text.length,
    };
    const prefix =
      text.slice(0, start < end ? start : Math.max(0, start - deleteCount)) + insertedText;
    applyEdit(activeName, prefix + text.slice(end), prefix.length);
  }

  function getFieldProps(name: Name) {
    const isActive = name === activeName;
    return {
      ref: isActive ? activeInputRef : undefined,
      isActive,
      showSoftInputOnFocus: false,
      selection: isActive ? requestedSelection : undefined,
      onFocus: () => activateField(name),
      onChangeText: (text: string) => setText(name, text),
      onSelectionChange: ({ nativeEvent }: TextInputSelectionChangeEvent) => {
        storeSelection(name, nativeEvent.selection, getText(name));
        setRequestedSelection(undefined);
      },
    };
  }

  const keypadProps = {
    onInsert: (text: string) => replaceAtCaret(text, 0),
    onDelete: () => replaceAtCaret('', 1),
    onClear: () => activeName !== null && applyEdit(activeName, '', 0),
  };
  return { activeName, activateField, getFieldProps, keypadProps };
}
