import { countWhere } from '../collections/arrays';
import { FAULT_DEFINITIONS } from './faultTable';

// Slowness is evidence that a candidate should learn to read, and only one fault kind causes it.
test.each([1, 2])('at level %i, only a duplex mismatch has symptoms of its own', (level) => {
  const symptoms = Object.values(FAULT_DEFINITIONS)
    .filter(({ minLevel }) => minLevel <= level)
    .flatMap((definition) => definition.symptoms);
  const uniqueSymptoms = symptoms.filter(
    (symptom) => countWhere(symptoms, (other) => other === symptom) === 1,
  );
  expect(uniqueSymptoms).toEqual(FAULT_DEFINITIONS.duplexMismatch.symptoms);
});
