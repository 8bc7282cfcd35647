import type { Ref } from 'react';
import type { View } from 'react-native';
import { getElement } from '../../../domain/collections/arrays';
import { getFieldId } from '../../../domain/pbq/fields';
import type { ConfigColumn, ConfigTask } from '../../../domain/pbq/task';
import { formatList } from '../../../domain/text/format';
import { Card } from '../../../ui/Card';
import { FieldError } from '../../../ui/FieldError';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useLayout } from '../../../ui/useLayout';
import { useMeasuredWidth } from '../../../ui/useMeasuredWidth';
import { formatRulePageLabel } from './aclRules';
import { CELL_HEIGHT, ConfigCell } from './ConfigCell';
import { CELL_GAP, layoutTable, TABLE_PADDING } from './tableLayout';
import type { ConfigForm } from './useConfigForm';

type Props = {
  task: ConfigTask;
  form: ConfigForm;
  /** The table shows the page that holds this column. */
  selectedColumn: ConfigColumn;
  onSelectColumn: (column: ConfigColumn) => void;
  activeRowRef: Ref<View>;
};

export function ConfigTable({ task, form, selectedColumn, onSelectColumn, activeRowRef }: Props) {
  const { width, onLayout } = useMeasuredWidth();
  const { labelWidth, pages } = layoutTable(task, width, useLayout().totalTextScale);
  const columns = pages.find((page) => page.includes(selectedColumn)) ?? getElement(pages, 0);
  const hasPages = pages.length > 1;
  const hiddenInvalidLabels = task.columns
    .filter(
      (column) =>
        !columns.includes(column) &&
        task.rows.some((row) => form.getErrorMessage(getFieldId(column.id, row.id))),
    )
    .map(({ label }) => label);
  return (
    <Card
      gap={8}
      paddingHorizontal={TABLE_PADDING}
      paddingVertical={TABLE_PADDING}
      onLayout={onLayout}
    >
      {hasPages && (
        <SegmentedControl
          label="Table page"
          segments={pages.map((page) => ({
            value: page,
            label:
              task.category === 'acl'
                ? formatRulePageLabel(task, form.values, page)
                : page.map(({ label }) => label).join(' · '),
          }))}
          value={columns}
          onChange={(page) => onSelectColumn(getElement(page, 0))}
        />
      )}
      {hiddenInvalidLabels.length > 0 && (
        <FieldError message={`Check what you entered for ${formatList(hiddenInvalidLabels)}.`} />
      )}
      {(!hasPages || pages.length < task.columns.length) && (
        <Row gap={CELL_GAP}>
          <Stack box={{ width: labelWidth }} />
          {columns.map(({ id, label }) => (
            <Text key={id} variant="control" align="center" isFlexible>
              {label}
            </Text>
          ))}
        </Row>
      )}
      <Stack gap={CELL_GAP}>
        {task.rows.map((row) => (
          <Row
            key={row.id}
            ref={row === form.activeField?.row ? activeRowRef : undefined}
            collapsable={false}
            gap={CELL_GAP}
            align="flex-start"
          >
            <Stack justify="center" box={{ width: labelWidth, minHeight: CELL_HEIGHT }}>
              <Text variant="caption" weight="semibold" color="textSecondary">
                {row.label}
              </Text>
            </Stack>
            {columns.map((column) => {
              const id = getFieldId(column.id, row.id);
              return (
                <Stack key={id} isFlexible>
                  <ConfigCell
                    field={{ id, column, row }}
                    form={form}
                    fixedText={task.fixedValues?.[id]}
                  />
                </Stack>
              );
            })}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
