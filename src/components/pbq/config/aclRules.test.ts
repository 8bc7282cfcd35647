import { requirePbqTask } from '../../../../testing/pbqTasks';
import { getFieldId } from '../../../domain/pbq/fields';
import { formatRule, formatRulePageLabel } from './aclRules';

const TASK = requirePbqTask('config', 'config-isolate-factory-floor');
const [FIRST_COLUMN] = TASK.columns;
const VALUES = { [getFieldId(FIRST_COLUMN.id, 'action')]: 'deny' };

test('an incomplete rule marks its empty cells', () => {
  expect(formatRule(TASK, VALUES, FIRST_COLUMN)).toBe('deny ? ? → ?, port\u00A0?');
});

test.each([
  [0, 2, 'Rules 1–2'],
  [2, 4, 'Rules 3–4 (empty)'],
  [3, 4, 'Rule 4'],
])('the page of columns [%i, %i) is labeled "%s"', (startIndex, endIndex, expected) => {
  expect(formatRulePageLabel(TASK, VALUES, TASK.columns.slice(startIndex, endIndex))).toBe(
    expected,
  );
});
