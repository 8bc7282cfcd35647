import { portFactSchema, type PortFact } from '../../src/domain/content/port';
import { applyRules, findDuplicates, readEntries, type Rules, type Violation } from './violation';

export function checkPorts(): Violation[] {
  const file = 'content/ports.json';
  const { entries, violations } = readEntries(file, portFactSchema);
  const repeatedIds = findDuplicates(entries.map(({ id }) => id));
  const repeatedProtocols = findDuplicates(entries.map(({ protocol }) => protocol));
  const rules: Rules<PortFact> = {
    'unique-id': ({ id }) => repeatedIds.includes(id) && 'another entry has this id',
    'unique-protocol': ({ protocol }) =>
      repeatedProtocols.includes(protocol) && `another entry has protocol "${protocol}"`,
    'unique-port': ({ ports, alternatePorts = [], relatedPorts = [] }) =>
      findDuplicates([...ports, ...alternatePorts, ...relatedPorts].map(String)).map(
        (port) => `port ${port} is listed twice`,
      ),
    'alternate-explained': ({ alternatePorts = [], note }) =>
      alternatePorts
        .filter((port) => !note.includes(String(port)))
        .map((port) => `note does not mention alternate port ${port}`),
  };
  return [
    ...violations,
    ...entries.flatMap((fact) => applyRules(rules, fact, { file, id: fact.id })),
  ];
}
