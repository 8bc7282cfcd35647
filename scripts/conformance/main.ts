import { parseArgs } from 'node:util';
import { createRange, getElement, groupBy } from '../../src/domain/collections/arrays';
import { generateTicketOfKind } from '../../src/domain/lab/generateTicket';
import { getHealthyNetwork } from '../../src/domain/lab/healthyNetwork';
import type { FaultKind } from '../../src/domain/lab/ticket';
import { createSeededRandom } from '../../src/domain/random/random';
import { compareNetwork, isDisagreement, type Comparison } from './compareNetwork';
import { removeNamespacesOnExit } from './namespaces';

const COMPARED_KINDS: FaultKind[] = [
  'wrongAddress',
  'wrongMask',
  'wrongGateway',
  'exhaustedScope',
  'wrongAccessVlan',
  'missingTrunkVlan',
  'missingReturnRoute',
  'wrongDefaultRoute',
  'aclOrder',
];

/** Every tenth network is compared after its reference fix. */
const REPAIRED_INTERVAL = 10;
const CONCURRENT_NETWORK_COUNT = 3;

function formatDisagreement({
  sourceId,
  tool,
  destination,
  simulator,
  kernel,
}: Comparison): string {
  return `${sourceId} ${tool} ${destination}\n  simulator: ${simulator}\n  kernel:    ${kernel}`;
}

async function compareSeed(seed: number): Promise<Comparison[]> {
  const kind = getElement(COMPARED_KINDS, seed % COMPARED_KINDS.length);
  const ticket = generateTicketOfKind(kind, createSeededRandom(seed));
  const isRepaired = seed % REPAIRED_INTERVAL === 0;
  const comparisons = await compareNetwork(isRepaired ? getHealthyNetwork(ticket) : ticket.network);
  const label = `seed ${seed} (${ticket.siteName}, ${isRepaired ? 'repaired' : kind})`;
  const disagreements = comparisons.filter(isDisagreement).map(formatDisagreement);
  if (disagreements.length > 0)
    throw new Error([`${label} disagrees:`, ...disagreements].join('\n'));
  return comparisons;
}

async function compareSeeds(seeds: number[]): Promise<Comparison[]> {
  const comparisons: Comparison[] = [];
  // The workers share one iterator, so each seed is taken once.
  const pendingSeeds = seeds.values();
  const runWorker = async () => {
    for (const seed of pendingSeeds) comparisons.push(...(await compareSeed(seed)));
  };
  await Promise.all(createRange(CONCURRENT_NETWORK_COUNT).map(runWorker));
  return comparisons;
}

function printProbeCounts(comparisons: Comparison[]): void {
  const groups = groupBy(comparisons, ({ tool, kernel }) =>
    tool === 'ping' ? `ping: ${kernel.replace(/ from .*/, '')}` : tool,
  );
  for (const label of [...groups.keys()].sort()) {
    console.log(`${String(groups.get(label)?.length).padStart(6)}  ${label}`);
  }
}

async function runConformanceTest(): Promise<void> {
  const { values } = parseArgs({ options: { networks: { type: 'string', default: '240' } } });
  const networkCount = Number(values.networks);
  if (!Number.isInteger(networkCount) || networkCount < 1) {
    throw new Error(`--networks "${values.networks}" is not a positive integer`);
  }
  if (process.platform !== 'linux' || process.getuid?.() !== 0) {
    throw new Error('creating network namespaces requires Linux and root');
  }
  removeNamespacesOnExit();
  const comparisons = await compareSeeds(createRange(networkCount));
  const repeatedCount = comparisons.filter(({ isRepeated }) => isRepeated).length;
  printProbeCounts(comparisons);
  console.log(
    `${comparisons.length} probes agree in ${networkCount} networks (${repeatedCount} repeated alone)`,
  );
}

runConformanceTest().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
