import { useState } from 'react';
import { getElement } from '../../../domain/collections/arrays';
import type { ConfigColumn, ConfigTask } from '../../../domain/pbq/task';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { useLayout } from '../../../ui/useLayout';
import { TopologyDiagram } from '../../topology/TopologyDiagram';
import type { ActivityProps } from '../activityProps';
import { TaskScenario } from '../TaskScenario';
import { ConfigTable } from './ConfigTable';
import { FieldEditor } from './FieldEditor';
import { RuleList } from './RuleList';
import { useConfigForm } from './useConfigForm';
import { useScrollToField } from './useScrollToField';

export function ConfigActivity({
  task,
  value,
  onChange,
  header,
  intro,
  actions,
  hasNextFieldButton,
}: ActivityProps<ConfigTask>) {
  const { isNarrow } = useLayout();
  const form = useConfigForm(task, value, onChange);
  const {
    activeField,
    activateField,
    emptyFields: [emptyField],
  } = form;
  const { scrollRef, contentRef, activeRowRef } = useScrollToField(activeField?.id);
  const [selectedColumn, setSelectedColumn] = useState(getElement(task.columns, 0));
  if (activeField && activeField.column !== selectedColumn) setSelectedColumn(activeField.column);

  function selectColumn(column: ConfigColumn) {
    activateField(null);
    setSelectedColumn(column);
  }

  function selectNode(nodeId: string) {
    const field = [...form.emptyFields, ...form.fields].find(
      ({ column }) => column.nodeId === nodeId,
    );
    activateField(field?.id ?? null);
  }

  function renderFooter() {
    if (activeField) return <FieldEditor task={task} field={activeField} form={form} />;
    if (!hasNextFieldButton || !emptyField) return actions;
    return (
      <Row gap={8}>
        <Stack isFlexible>{actions}</Stack>
        <Button
          label={isNarrow ? 'Next field' : 'Next empty field'}
          isFlexible
          onPress={() => activateField(emptyField.id)}
        />
      </Row>
    );
  }

  return (
    <Screen
      header={header}
      hasTallFooter={Boolean(activeField)}
      footer={renderFooter()}
      scrollRef={scrollRef}
    >
      <Stack ref={contentRef} collapsable={false}>
        {intro}
        <TaskScenario task={task} />
        <TopologyDiagram
          topology={task.topology}
          selectedNodeId={selectedColumn.nodeId}
          selectableNodeIds={form.fields.map(({ column }) => column.nodeId)}
          onSelectNode={selectNode}
        />
        <ConfigTable
          task={task}
          form={form}
          selectedColumn={selectedColumn}
          onSelectColumn={selectColumn}
          activeRowRef={activeRowRef}
        />
        {task.category === 'acl' && <RuleList task={task} values={form.values} />}
      </Stack>
    </Screen>
  );
}
