import type { LinkFormValues } from '../../../domain/lab/forms/portForm';
import { FieldRow } from '../../../ui/FieldRow';
import { SegmentedControl, type Segment } from '../../../ui/SegmentedControl';
import { TextField } from '../../../ui/TextField';
import { ScrollTarget } from './ScrollTarget';
import type { DeviceForm, TextPath } from './useDeviceForm';

const SPEEDS: Segment<LinkFormValues['speed']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 100, label: '100' },
  { value: 1000, label: '1000' },
];

const DUPLEX_MODES: Segment<LinkFormValues['duplex']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'half', label: 'Half' },
  { value: 'full', label: 'Full' },
];

type ChoiceRowProps<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChoiceRow<Value>(props: ChoiceRowProps<Value>) {
  return (
    <FieldRow label={props.label}>
      <SegmentedControl {...props} />
    </FieldRow>
  );
}

type TextRowProps = { form: DeviceForm; path: TextPath; label: string; placeholder?: string };

export function TextRow({ form, path, label, placeholder }: TextRowProps) {
  return (
    <ScrollTarget isActive={form.keypad.activeName === path}>
      <FieldRow label={label}>
        <TextField
          {...form.keypad.getFieldProps(path)}
          label={label}
          placeholder={placeholder}
          value={form.getText(path)}
          errorMessage={form.getErrorMessage(path)}
          onSubmitEditing={() => form.keypad.activateField(null)}
        />
      </FieldRow>
    </ScrollTarget>
  );
}

type LinkRowsProps = {
  form: DeviceForm;
  path: `${'adapters' | 'ports' | 'interfaces'}.${number}`;
  link: LinkFormValues;
};

export function LinkRows({ form, path, link }: LinkRowsProps) {
  return (
    <>
      <ChoiceRow
        label="Speed"
        segments={SPEEDS}
        value={link.speed}
        onChange={(speed) => form.setValue(`${path}.speed`, speed)}
      />
      <ChoiceRow
        label="Duplex"
        segments={DUPLEX_MODES}
        value={link.duplex}
        onChange={(duplex) => form.setValue(`${path}.duplex`, duplex)}
      />
    </>
  );
}
