import fc from 'fast-check';
import { buildDrillResult } from '../../../testing/drillProblems';
import { expectMergeToEqualOnePass } from '../../../testing/expectMergeToEqualOnePass';
import { deriveDrillLogs, mergeDrillLogs } from './drillLog';

test('merged drill logs equal one pass over all attempts', () => {
  const attempts = fc
    .record({
      kind: fc.constantFrom('port', 'subnet'),
      correctFieldCount: fc.constantFrom(0, 1, 1, 1),
      isAssisted: fc.constantFrom(true, false, false, false),
      durationMs: fc.nat(),
    })
    .map((fields) => buildDrillResult({ ...fields, fieldCount: 1 }));
  expectMergeToEqualOnePass(fc.array(attempts), deriveDrillLogs, mergeDrillLogs);
});
