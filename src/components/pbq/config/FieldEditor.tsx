import { ScrollView } from 'react-native';
import {
  getFieldLabel,
  listShortcuts,
  splitOptions,
  toggleFieldOption,
  type ConfigField,
} from '../../../domain/pbq/fields';
import type { ConfigTask } from '../../../domain/pbq/task';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Chip } from '../../../ui/Chip';
import { Keypad } from '../../../ui/Keypad';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAndroidBack } from '../../../ui/useAndroidBack';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useLayout } from '../../../ui/useLayout';
import type { ConfigForm } from './useConfigForm';

/** Two and a half rows of chips, so that the cut row shows that the list scrolls. */
const SHORT_LIST_STYLE = { maxHeight: 126 };

type EditorProps = { field: ConfigField; form: ConfigForm };
type OptionEditorProps = EditorProps & { options: readonly string[]; isCompact: boolean };

function OptionEditor({ field, form, options, isCompact }: OptionEditorProps) {
  const { nextField, activateField } = form;
  const text = form.values[field.id] ?? '';
  const isMultiple = field.row.type === 'multiChoice';
  const instruction = isMultiple ? ' · Choose all that apply' : '';
  const title = `${field.column.label} · ${field.row.label}${instruction}`;
  useAnnouncement(title);

  function selectOption(option: string) {
    if (isMultiple) return form.setText(field.id, toggleFieldOption(options, text, option));
    form.setText(field.id, option);
    activateField(nextField && form.values[nextField.id] === '' ? nextField.id : null);
  }

  return (
    <>
      <Text variant="control" color="textSecondary">
        {title}
      </Text>
      <ScrollView key={field.id} style={isCompact ? SHORT_LIST_STYLE : undefined}>
        <Row
          role={isMultiple ? 'group' : 'radiogroup'}
          aria-label={getFieldLabel(field)}
          gap={8}
          isWrapping
        >
          {options.map((option) => (
            <Chip
              key={option}
              role={isMultiple ? 'checkbox' : 'radio'}
              label={option}
              isSelected={splitOptions(text).includes(option)}
              onPress={() => selectOption(option)}
            />
          ))}
        </Row>
      </ScrollView>
      <ButtonRow
        buttons={[
          {
            label: 'Next field',
            variant: 'secondary',
            isSmall: true,
            onPress: () => activateField(nextField?.id ?? null),
          },
          { label: 'Done', isSmall: true, onPress: () => activateField(null) },
        ]}
      />
    </>
  );
}

/** The footer while `field` is active: its options, or the keypad. */
export function FieldEditor({ task, field, form }: EditorProps & { task: ConfigTask }) {
  const { isShort, isLandscapePhone } = useLayout();
  const isCompact = isShort && !isLandscapePhone;
  const closeEditor = () => form.activateField(null);
  useAndroidBack(closeEditor);
  if ('options' in field.row)
    return (
      <OptionEditor field={field} form={form} options={field.row.options} isCompact={isCompact} />
    );
  return (
    <Keypad
      {...form.keypadProps}
      symbols={['.', '/']}
      shortcuts={isCompact ? [] : listShortcuts(task, field.row)}
      onNextField={() => form.activateField(form.nextField?.id ?? null)}
      submitLabel="Done"
      onSubmit={closeEditor}
    />
  );
}
