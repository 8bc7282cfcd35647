import { useEffect, useMemo } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { PbqAnswer } from '../../../domain/pbq/answer';
import {
  findFieldErrors,
  getFieldValues,
  listEmptyFields,
  listFields,
  type FieldValues,
} from '../../../domain/pbq/fields';
import type { ConfigTask } from '../../../domain/pbq/task';
import { useKeypadInput } from '../../../ui/useKeypadInput';

/** Longer than any well-formed value with padding. It bounds the stored answer. */
const MAX_TEXT_LENGTH = 40;

export type ConfigForm = ReturnType<typeof useConfigForm>;

function createResolver(task: ConfigTask): Resolver<FieldValues> {
  return (values) => {
    const errors = Object.entries(findFieldErrors(task, values)).map(([fieldId, message]) => [
      fieldId,
      { type: 'validate', message },
    ]);
    return errors.length > 0
      ? { values: {}, errors: Object.fromEntries(errors) }
      : { values, errors: {} };
  };
}

export function useConfigForm(
  task: ConfigTask,
  answer: PbqAnswer | null,
  onChange: (answer: PbqAnswer) => void,
) {
  const fields = listFields(task);
  const values = useMemo(() => getFieldValues(task, answer), [task, answer]);
  const {
    getValues,
    setValue,
    trigger,
    formState: { errors },
  } = useForm<FieldValues>({
    values,
    resolver: createResolver(task),
    resetOptions: { keepErrors: true },
  });
  useEffect(() => {
    void trigger();
  }, [trigger, values]);

  function setText(fieldId: string, text: string) {
    setValue(fieldId, text.slice(0, MAX_TEXT_LENGTH));
    onChange({ kind: 'config', values: { ...getValues() } });
  }

  const keypadInput = useKeypadInput<string>({
    initialName: null,
    getText: (fieldId) => getValues(fieldId),
    setText,
  });
  const activeIndex = fields.findIndex(({ id }) => id === keypadInput.activeName);

  function activateField(fieldId: string | null) {
    // A choice cell takes no focus, and a text input that kept it would ignore its next press.
    if (fields.some(({ id, row }) => id === fieldId && 'options' in row)) Keyboard.dismiss();
    keypadInput.activateField(fieldId);
  }

  return {
    values,
    fields,
    activeField: fields[activeIndex],
    nextField: fields[activeIndex + 1],
    emptyFields: listEmptyFields(task, values),
    getErrorMessage: (fieldId: string) => errors[fieldId]?.message,
    setText,
    activateField,
    getFieldProps: keypadInput.getFieldProps,
    keypadProps: keypadInput.keypadProps,
  };
}
