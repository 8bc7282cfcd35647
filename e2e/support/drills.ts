import type { Locator } from '@playwright/test';
import { portFacts } from '../../src/catalog/ports';
import { formatAddress } from '../../src/domain/ipv4/address';
import { formatShortRange } from '../../src/domain/ipv4/range';
import { getSubnet, requireCidr } from '../../src/domain/ipv4/subnet';
import type { AppDriver } from './AppDriver';
import { tapKeys } from './keypad';

export async function openDrill(app: AppDriver, title: string) {
  await app.openTab('Drills');
  await app.tapButton(new RegExp(`^${title}`));
  await app.getByRole('img', /^Streak/).waitFor();
}

/** The first heading is the drill's title, and the second is the problem. */
export function getSubject(app: AppDriver): Locator {
  return app.getByRole('heading').nth(1);
}

export function listOptionLabels(app: AppDriver): Promise<string[]> {
  return app
    .getByRole('group', 'Options')
    .getByRole('button')
    .evaluateAll((options) => options.map((option) => option.ariaLabel ?? ''));
}

/** Selects first options until a verdict shows: a correct recalled answer has none. */
export async function answerUntilVerdict(app: AppDriver) {
  while (!(await app.getByRole('button', 'New problem').isVisible())) {
    const [label = ''] = await listOptionLabels(app);
    await app.tapButton(label);
  }
}

export async function submitCorrectPorts(app: AppDriver) {
  const shownProtocol = await getSubject(app).innerText();
  const fact = portFacts.find(({ protocol }) => protocol === shownProtocol);
  if (!fact) throw new Error(`protocol "${shownProtocol}" is not in portFacts`);
  await tapKeys(app, fact.ports.join('/'));
  await app.tapButton('Check');
}

/** Fills the form of a /24 to /30 problem. A nonzero `broadcastOffset` makes that field incorrect. */
export async function fillSubnetForm(app: AppDriver, broadcastOffset = 0) {
  const subnet = getSubnet(requireCidr(await getSubject(app).innerText()));
  for (const address of [subnet.network, subnet.broadcast + broadcastOffset].map(formatAddress)) {
    const shortcut = address.replace(/\d+$/, '');
    await app.tapRole('button', `Insert ${shortcut}`);
    await tapKeys(app, address.slice(shortcut.length));
    await app.tapRole('button', 'Next field');
  }
  await tapKeys(app, formatShortRange({ first: subnet.firstHost, last: subnet.lastHost }, 3));
  await app.tapRole('button', 'Next field');
  await tapKeys(app, String(subnet.hostCount));
}
