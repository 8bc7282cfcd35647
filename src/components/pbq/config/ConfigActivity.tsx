import { useState } from 'react';
import { View } from 'react-native';
import { getElement } from '../../../domain/collections/arrays';
import type { ConfigColumn, ConfigTask } from '../../../domain/pbq/task';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { SIZES } from '../../../ui/theme/themes';
import { useLayout } from '../../../ui/useLayout';
import { TopologyDiagram } from '../../topology/TopologyDiagram';
import type { ActivityProps } from '../activityProps';
import { TaskScenario } from '../TaskScenario';
import { ConfigTable } from './ConfigTable';
import { FieldEditor } from './FieldEditor';
import { RuleList } from './RuleList';
import { useConfigForm } from './useConfigForm';
import { useScrollToField } from './useScrollToField';

const CONTENT_STYLE = { gap: SIZES.cardGap };

export function ConfigActivity({
  task,
  value,
  onChange,
  header,
  intro,
  actions,
  hasNextFieldButton,
}: ActivityProps<ConfigTask>) {
  const { isNarrow, isLandscapePhone } = useLayout();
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
          label={isNarrow || isLandscapePhone ? 'Next field' : 'Next empty field'}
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
      <View ref={contentRef} collapsable={false} style={CONTENT_STYLE}>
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
      </View>
    </Screen>
  );
}
