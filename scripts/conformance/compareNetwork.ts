import { getElement } from '../../src/domain/collections/arrays';
import { formatAddress } from '../../src/domain/ipv4/address';
import { getHostAddress } from '../../src/domain/lab/addressPlan';
import { listHosts, listRouters } from '../../src/domain/network/devices';
import type { Host, Network, Router } from '../../src/domain/network/network';
import { getDeviceState, type NetworkState } from '../../src/domain/network/networkState';
import { simulateNetwork } from '../../src/domain/network/simulateNetwork';
import { createDeviceScript } from './deviceScript';
import { createNamespace, removeNamespace, runInNamespace } from './namespaces';
import { runKernelProbes, runSimulatorProbe, type Probe } from './probes';
import { createFabricScript } from './switchFabric';

export type Comparison = Probe & {
  sourceId: string;
  simulator: string;
  kernel: string;
  isRepeated?: boolean;
};

/** In TEST-NET-1, which no generated network uses. */
const UNROUTED_ADDRESS = '192.0.2.1';
const UNUSED_HOST_NUMBER = 6;

/** The kernel enables a bridge port some time after its carrier comes up. */
const WAIT_FOR_BRIDGES_COMMAND =
  "timeout 30 sh -c 'while bridge link | grep -qv forwarding; do sleep 0.05; done'";

/** Every host and router address, an unused address in each subnet, and an unrouted address. */
function listDestinations(state: NetworkState, devices: (Host | Router)[]): string[] {
  const assignedAddresses = devices
    .flatMap(({ id }) => getDeviceState(state, id).interfaces)
    .flatMap(({ cidr }) => (cidr ? formatAddress(cidr.address) : []));
  const unusedAddresses = listRouters(state.network)
    .flatMap(({ interfaces }) => interfaces)
    .flatMap(({ address }) => (address ? getHostAddress(address, UNUSED_HOST_NUMBER) : []));
  return [...new Set([...assignedAddresses, ...unusedAddresses, UNROUTED_ADDRESS])];
}

async function compareProbes(
  state: NetworkState,
  source: Host | Router,
  namespace: string,
  destinations: string[],
): Promise<Comparison[]> {
  const isWindows = source.kind === 'host' && source.os === 'windows';
  const probes = destinations.flatMap((destination): Probe[] => [
    { tool: 'ping', destination },
    { tool: isWindows ? 'tracert' : 'traceroute', destination },
  ]);
  const kernelResults = await runKernelProbes(namespace, probes);
  return probes.map((probe, index) => ({
    ...probe,
    sourceId: source.id,
    simulator: runSimulatorProbe(state, source.id, probe),
    kernel: getElement(kernelResults, index),
  }));
}

export function isDisagreement({ simulator, kernel }: Comparison): boolean {
  return simulator !== kernel;
}

/**
 * Parallel probes share ARP queues, and the kernel may discard a queued packet without an error
 * when another arrives as resolution fails. A probe that disagrees therefore runs again, alone.
 */
async function repeatProbe(comparison: Comparison, namespace: string): Promise<Comparison> {
  const kernel = getElement(await runKernelProbes(namespace, [comparison]), 0);
  return { ...comparison, kernel, isRepeated: true };
}

/** Builds `network` in namespaces that are joined only to each other, and probes from each. */
export async function compareNetwork(network: Network): Promise<Comparison[]> {
  const state = simulateNetwork(network);
  const devices = [...listRouters(network), ...listHosts(network)];
  const fabricNamespace = createNamespace();
  const namespaces = devices.map(createNamespace);
  const getNamespace = (deviceId: string) =>
    getElement(
      namespaces,
      devices.findIndex(({ id }) => id === deviceId),
    );
  try {
    await runInNamespace(fabricNamespace, createFabricScript(network, getNamespace));
    for (const device of devices) {
      const script = createDeviceScript(device, getDeviceState(state, device.id));
      await runInNamespace(getNamespace(device.id), script);
    }
    await runInNamespace(fabricNamespace, [WAIT_FOR_BRIDGES_COMMAND]);
    const destinations = listDestinations(state, devices);
    const batches = await Promise.all(
      devices.map((device) => compareProbes(state, device, getNamespace(device.id), destinations)),
    );
    const comparisons: Comparison[] = [];
    for (const comparison of batches.flat()) {
      const namespace = getNamespace(comparison.sourceId);
      comparisons.push(
        isDisagreement(comparison) ? await repeatProbe(comparison, namespace) : comparison,
      );
    }
    return comparisons;
  } finally {
    [fabricNamespace, ...namespaces].forEach(removeNamespace);
  }
}
