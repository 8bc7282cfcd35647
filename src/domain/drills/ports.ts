import { formatPorts, type PortFact } from '../content/port';
import type { DrillResult } from '../history/drillAttempt';
import { isPortText, MAX_PORT } from '../network/portNumber';
import { drawElement, type Random } from '../random/random';
import type { Settings } from '../settings/settings';
import { normalizeTypedText } from '../text/typedInput';
import { createOptions, drawDistractors, type ChoiceProblem } from './choiceProblem';
import { drawItem } from './drawItem';

export const INVALID_PORTS_MESSAGE = `Enter a port number from 1 to ${MAX_PORT}`;

export type TypedPortProblem = { itemKey: string; fact: PortFact };

type PortGrade = 'malformed' | 'correct' | 'alternate' | 'incorrect';

export function describePortFact(fact: PortFact): string {
  return `${fact.protocol} is ${formatPorts(fact)}`;
}

function isDefensibleAnswer(
  { ports, alternatePorts = [], relatedPorts = [] }: PortFact,
  port: number,
): boolean {
  return [...ports, ...alternatePorts, ...relatedPorts].includes(port);
}

function createProtocolProblem(
  fact: PortFact,
  pool: readonly PortFact[],
  random: Random,
): ChoiceProblem {
  const port = drawElement(fact.ports, random);
  const candidates = pool.filter((other) => !isDefensibleAnswer(other, port));
  const distractors = drawDistractors(candidates, random).map((other) => ({
    text: other.protocol,
    rationale: `${describePortFact(other)}.`,
  }));
  return {
    itemKey: fact.id,
    prompt: 'Which protocol uses this port?',
    subject: { kind: 'number', text: String(port) },
    options: createOptions({ text: fact.protocol, rationale: fact.note }, distractors, random),
    solution: { kind: 'fact', text: describePortFact(fact) },
  };
}

export function generatePortProblem(
  facts: readonly PortFact[],
  { portDirection, hasExtraPorts }: Pick<Settings, 'portDirection' | 'hasExtraPorts'>,
  attempts: readonly DrillResult[],
  random: Random,
): ChoiceProblem | TypedPortProblem {
  const pool = facts.filter(({ isInObjectives }) => isInObjectives || hasExtraPorts);
  const fact = drawItem(pool, ({ id }) => id, attempts, random);
  const isTyped = portDirection === 'mixed' ? random() < 0.5 : portDirection === 'protocolToPort';
  return isTyped ? { itemKey: fact.id, fact } : createProtocolProblem(fact, pool, random);
}

/** Reads one port or several: `21`, `20/21`, `21 / 20`, `20, 21`, `20-21`, `20 and 21`. */
function parsePorts(text: string): number[] | null {
  const parts = normalizeTypedText(text)
    .split(/[\s/,&-]|and|or/i)
    .filter(Boolean);
  return parts.length > 0 && parts.every(isPortText) ? parts.map(Number) : null;
}

/** An answer is correct when every port in `text` is listed. `alternate` also counts as correct. */
export function gradePorts({ ports, alternatePorts = [] }: PortFact, text: string): PortGrade {
  const unlistedPorts = parsePorts(text)?.filter((port) => !ports.includes(port));
  if (!unlistedPorts) return 'malformed';
  if (unlistedPorts.length === 0) return 'correct';
  return unlistedPorts.every((port) => alternatePorts.includes(port)) ? 'alternate' : 'incorrect';
}
