import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import {
  gradeSubnetField,
  type SubnetAnswer,
  type SubnetFieldName,
} from '../../../domain/drills/gradeSubnetField';
import type { Cidr } from '../../../domain/ipv4/subnet';
import { FieldRow } from '../../../ui/FieldRow';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { getFieldInset, TextField, type TextFieldProps } from '../../../ui/TextField';
import { useLayout } from '../../../ui/useLayout';
import { useFittedVariant } from '../useFittedVariant';

const FIELD_TEXTS: Record<SubnetFieldName, { label: string; placeholder?: string }> = {
  network: { label: 'Network' },
  broadcast: { label: 'Broadcast' },
  usableRange: { label: 'Usable range', placeholder: 'first – last' },
  hostCount: { label: 'Usable hosts' },
};

/** A longer range is clipped or very small beside the verdict icon on a phone. */
const MAX_LINE_LENGTH = 24;

function wrapRange(text: string): string {
  return text.length > MAX_LINE_LENGTH ? text.replace(/([-–—])\s*/, '$1\n') : text;
}

type FieldProps = Omit<TextFieldProps, 'label'> & {
  name: SubnetFieldName;
  cidr: Cidr;
  isChecked: boolean;
};

/** Memoized, because the form renders all its controllers again whenever it is submitted or reset. */
const FieldView = memo(function FieldView({
  name,
  cidr,
  isChecked,
  value,
  onLayout,
  ...fieldProps
}: FieldProps & { value: string }) {
  const grade = isChecked ? gradeSubnetField(cidr, name, value) : undefined;
  const { isWide } = useLayout();
  const displayText = isChecked && !isWide ? wrapRange(value) : value;
  const fitting = useFittedVariant(displayText, 'label', true, getFieldInset(isChecked));
  return (
    <FieldRow label={FIELD_TEXTS[name].label} onLayout={onLayout}>
      <Stack gap={4} onLayout={fitting.onLayout}>
        <TextField
          {...fieldProps}
          {...FIELD_TEXTS[name]}
          value={displayText}
          multiline={displayText !== value}
          // iOS loses this prop when `multiline` changes, unless it changes in the same update.
          showSoftInputOnFocus={isChecked}
          variant={fitting.variant}
          editable={!isChecked}
          isCorrect={grade && grade.status === 'correct'}
          submitBehavior="submit"
        />
        {grade?.status === 'incorrect' && (
          <Text variant="caption" color="textSecondary">
            <Text variant="caption" weight="bold" isMonospace>
              {grade.expected}
            </Text>
            {`. ${grade.message}`}
          </Text>
        )}
      </Stack>
    </FieldRow>
  );
});

/** A labelled field. Once checked, an incorrect one shows the expected value and the likely mistake. */
export function SubnetField({
  control,
  ...props
}: FieldProps & { control: Control<SubnetAnswer> }) {
  const { name, cidr } = props;

  function validateFormat(text: string) {
    const grade = gradeSubnetField(cidr, name, text);
    return grade.status === 'malformed' ? grade.message : true;
  }

  const { field, fieldState } = useController({
    name,
    control,
    rules: { validate: validateFormat },
  });
  return <FieldView {...props} value={field.value} errorMessage={fieldState.error?.message} />;
}
