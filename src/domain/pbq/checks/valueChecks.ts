import { normalizeFieldText } from '../fields';
import type { CheckResult, NamedCheck } from './check';
import type { ConfigReader } from './configReader';

export function checkEquals(
  { fieldId, alternatives = [] }: NamedCheck<'equals'>,
  reader: ConfigReader,
): CheckResult {
  const row = reader.getRow(fieldId);
  const value = normalizeFieldText(row, reader.getText(fieldId));
  const expectedValues = [reader.task.solution[fieldId] ?? '', ...alternatives].map((text) =>
    normalizeFieldText(row, text),
  );
  return {
    isPassed: value !== null && expectedValues.includes(value),
    answerLines: reader.describeFields(fieldId),
  };
}

export function checkInRange(
  { fieldId, min, max }: NamedCheck<'inRange'>,
  reader: ConfigReader,
): CheckResult {
  const value = reader.getNumber(fieldId);
  return {
    isPassed: value !== null && value >= min && value <= max,
    answerLines: reader.describeFields(fieldId),
  };
}

export function checkClearChannel(
  { fieldId, channels, neighborFieldIds }: NamedCheck<'clearChannel'>,
  reader: ConfigReader,
): CheckResult {
  const channel = reader.getText(fieldId);
  const isShared = neighborFieldIds.some((neighborId) => reader.getText(neighborId) === channel);
  return {
    isPassed: channels.includes(channel) && !isShared,
    answerLines: reader.describeFields(fieldId),
    failureReason: isShared ? 'An access point in range uses the same channel.' : undefined,
  };
}
