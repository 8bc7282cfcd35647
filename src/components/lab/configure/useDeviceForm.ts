import { useMemo, useState } from 'react';
import {
  get,
  set,
  useForm,
  useWatch,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type ResolverResult,
} from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { countChanges } from '../../../domain/lab/forms/countChanges';
import {
  formatDeviceForm,
  parseDeviceForm,
  type DeviceFormValues,
} from '../../../domain/lab/forms/deviceForm';
import type { FormResult } from '../../../domain/lab/forms/fields';
import type { Device } from '../../../domain/network/network';
import { useKeypadInput } from '../../../ui/useKeypadInput';

export type DeviceForm = ReturnType<typeof useDeviceForm>;
export type TextPath = FieldPathByValue<DeviceFormValues, string>;

function toResolverResult(result: FormResult<Device>): ResolverResult<DeviceFormValues, Device> {
  if (result.isValid) return { values: result.value, errors: {} };
  const errors = {};
  for (const [path, message] of Object.entries(result.errors)) {
    set(errors, path, { type: 'validate', message });
  }
  return { values: {}, errors };
}

/** Returns `routes.0` when the first error is at `routes.0.nextHop`. */
function findInvalidEntryPath(errorPaths: string[]): string | null {
  return errorPaths[0]?.replace(/\.\w+$/, '') ?? null;
}

/** A draft of all the settings of `device`. Nothing reaches the network before `applyChanges`. */
export function useDeviceForm(device: Device, onApply: (device: Device) => void) {
  const appliedValues = useMemo(() => formatDeviceForm(device), [device]);
  const form = useForm<DeviceFormValues, unknown, Device>({
    defaultValues: appliedValues,
    resolver: (draft) => toResolverResult(parseDeviceForm(draft, device)),
  });
  const values = useWatch({ control: form.control, compute: (draft: DeviceFormValues) => draft });
  const { errors } = form.formState;
  const [expandedPath, setExpandedPath] = useState<string | null>(null);
  const [wasApplied, setWasApplied] = useState(false);

  function setValue<Path extends FieldPath<DeviceFormValues>>(
    path: Path,
    value: FieldPathValue<DeviceFormValues, Path>,
  ) {
    form.setValue(path, value);
    setWasApplied(false);
    // One field can resolve another's error, so the whole form is validated again.
    if (Object.keys(errors).length > 0) void form.trigger();
  }

  const keypad = useKeypadInput<TextPath>({
    initialName: null,
    getText: (path) => form.getValues(path),
    setText: setValue,
  });

  function expandEntry(entryPath: string | null) {
    keypad.activateField(null);
    setExpandedPath(entryPath);
  }

  function resetDraft(draft: DeviceFormValues) {
    keypad.activateField(null);
    form.reset(draft);
  }

  /** Returns false for an invalid draft, after showing its errors. */
  function applyChanges(): boolean {
    const result = parseDeviceForm(values, device);
    if (!result.isValid) {
      void form.trigger();
      expandEntry(findInvalidEntryPath(Object.keys(result.errors)));
      return false;
    }
    onApply(result.value);
    resetDraft(formatDeviceForm(result.value));
    setWasApplied(true);
    AccessibilityInfo.announceForAccessibility('Changes applied');
    return true;
  }

  return {
    values,
    appliedValues,
    changeCount: countChanges(appliedValues, values),
    wasApplied,
    keypad,
    expandedPath,
    expandEntry,
    setValue,
    getText: (path: TextPath): string => get(values, path),
    getErrorMessage: (path: TextPath) => form.getFieldState(path, form.formState).error?.message,
    hasError: (entryPath: string) => get(errors, entryPath) !== undefined,
    applyChanges,
    undoChanges: () => resetDraft(appliedValues),
  };
}
