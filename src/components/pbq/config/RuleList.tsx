import type { FieldValues } from '../../../domain/pbq/fields';
import type { ConfigTask } from '../../../domain/pbq/task';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Stack';
import { StepNumber } from '../../../ui/StepNumber';
import { Text } from '../../../ui/Text';
import { formatRule } from './aclRules';

/** Every rule of an ACL task in evaluation order, which the table may split across pages. */
export function RuleList({ task, values }: { task: ConfigTask; values: FieldValues }) {
  return (
    <Card gap={8}>
      <Text role="heading" variant="control">
        Your rules, top to bottom
      </Text>
      {task.columns.map((column, index) => {
        const rule = formatRule(task, values, column);
        return (
          <Row key={column.id} gap={8} accessible>
            <StepNumber number={index + 1} />
            <Text variant="caption" color={rule ? 'text' : 'textSecondary'} isFlexible>
              {rule ?? 'Empty'}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
