import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getFieldLabel, type ConfigField } from '../../../domain/pbq/fields';
import { FieldError } from '../../../ui/FieldError';
import { Icon } from '../../../ui/Icon';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import type { ColorName } from '../../../ui/theme/colors';
import { SIZES } from '../../../ui/theme/themes';
import { Touchable } from '../../../ui/Touchable';
import type { ConfigForm } from './useConfigForm';

/** That of a `TextField` with its border. */
export const CELL_HEIGHT = SIZES.touchTarget + 2;

type Props = { field: ConfigField; form: ConfigForm };

function ChoiceCell({ field, form }: Props) {
  const text = form.values[field.id];
  const errorMessage = form.getErrorMessage(field.id);
  const isActive = field.id === form.activeField?.id;
  const borderColor = isActive ? 'primary' : 'border';
  return (
    <Stack gap={4}>
      <Touchable
        aria-label={`${getFieldLabel(field)}: ${text || 'empty'}`}
        aria-expanded={isActive}
        accessibilityHint="Shows the choices at the bottom of the screen"
        isSelection
        onPress={() => form.activateField(isActive ? null : field.id)}
        style={styles.cell(
          errorMessage ? 'danger' : borderColor,
          isActive ? 'primarySubtle' : 'surface',
        )}
      >
        <Text variant="caption" weight="medium" isFlexible>
          {text}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" size={14} />
      </Touchable>
      {errorMessage !== undefined && (
        <FieldError message={errorMessage} fieldLabel={getFieldLabel(field)} />
      )}
    </Stack>
  );
}

export function ConfigCell({ field, form, fixedText = '–' }: Props & { fixedText?: string }) {
  const text = form.values[field.id];
  if (text === undefined) {
    return (
      <View
        accessible
        role="group"
        aria-label={`${getFieldLabel(field)}: ${fixedText}, fixed`}
        style={styles.cell('surfaceMuted', 'surfaceMuted')}
      >
        <Text
          variant="caption"
          weight="medium"
          color="textSecondary"
          isMonospace={!('options' in field.row)}
        >
          {fixedText}
        </Text>
      </View>
    );
  }
  if ('options' in field.row) return <ChoiceCell field={field} form={form} />;
  // Half-typed text is not an error, so the message waits until the field is left.
  const isActive = field.id === form.activeField?.id;
  return (
    <TextField
      label={getFieldLabel(field)}
      value={text}
      errorMessage={isActive ? undefined : form.getErrorMessage(field.id)}
      variant="caption"
      isCompact
      {...form.getFieldProps(field.id)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (borderColor: ColorName, backgroundColor: ColorName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CELL_HEIGHT,
    paddingHorizontal: 5,
    paddingVertical: 4,
    borderRadius: theme.radii.field,
    borderWidth: 1,
    borderColor: theme.colors[borderColor],
    backgroundColor: theme.colors[backgroundColor],
  }),
}));
