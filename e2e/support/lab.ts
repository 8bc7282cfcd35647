import { generateTicket } from '../../src/domain/lab/generateTicket';
import type { FaultKind, LabLevel, Ticket } from '../../src/domain/lab/ticket';
import { createSeededRandom } from '../../src/domain/random/random';
import { createTitlePattern, type LabStep } from '../../testing/labSteps';
import type { AppDriver } from './AppDriver';
import { tapKeys } from './keypad';

const MAX_SEED = 5000;

/** Finds the launch seed whose first ticket of `level` has all of `kinds`. */
export function findTicket(level: LabLevel, kinds: FaultKind[]): { seed: number; ticket: Ticket } {
  for (let seed = 1; seed <= MAX_SEED; seed += 1) {
    const ticket = generateTicket(level, createSeededRandom(seed));
    if (kinds.every((kind) => ticket.faults.some((fault) => fault.kind === kind)))
      return { seed, ticket };
  }
  throw new Error(`no seed up to ${MAX_SEED} gives a level ${level} ticket with kinds ${kinds}`);
}

export async function openTicket(app: AppDriver, level: LabLevel) {
  await app.openTab('Drills');
  await app.tapButton('Open a ticket');
  await app.tapButton(new RegExp(`^Level ${level}`));
}

export async function openDevice(app: AppDriver, deviceId: string, tab: 'Terminal' | 'Configure') {
  await app.tapRole('button', createTitlePattern(deviceId));
  await app.tapButton(tab);
}

export async function runCommandByChips(app: AppDriver, command: string) {
  for (const token of command.split(' ')) await app.tapRole('button', new RegExp(`^${token}(,|$)`));
  await app.tapButton('Run');
}

export async function enterByKeypad(app: AppDriver, fieldLabel: string, text: string) {
  const field = app.getByRole('textbox', fieldLabel);
  const width = await field.evaluate((input) => input.clientWidth);
  // A tap after the text puts the caret at its end.
  await field.tap({ position: { x: width - 2, y: 20 } });
  await tapKeys(app, text, await field.inputValue());
  await app.tapButton('Done');
}

export async function performSteps(app: AppDriver, steps: LabStep[]) {
  for (const step of steps) {
    if ('fieldLabel' in step) await enterByKeypad(app, step.fieldLabel, step.text);
    else if (step.role === 'button') await app.tapButton(step.name);
    else if (step.groupLabel === undefined) await app.tapRole(step.role, step.name);
    else await app.getByRole('radiogroup', step.groupLabel).getByRole(step.role, step).tap();
  }
}
