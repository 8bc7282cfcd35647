import { z } from 'zod';
import type { Ipv4Address } from '../ipv4/address';
import { formatCidr, isUsableHost, requireCidr } from '../ipv4/subnet';
import { testConnection, type Connection } from '../network/connection';
import { queryDns } from '../network/dns';
import { findDeviceCidr, getDeviceState, type NetworkState } from '../network/networkState';
import { formatServiceAction, SERVICE_PROFILES, serviceSchema } from './services';

const addressRequirementSchema = z.strictObject({
  kind: z.literal('address'),
  hostId: z.string(),
  vlan: z.int(),
  subnet: z.cidrv4(),
  /** `dhcp` needs a lease, `any` accepts every free address, and a CIDR is the only one allowed. */
  assignment: z.union([z.enum(['dhcp', 'any']), z.cidrv4()]),
});

const serviceRequirementSchema = z.strictObject({
  kind: z.enum(['allowed', 'blocked']),
  hostId: z.string(),
  service: serviceSchema,
});

export const requirementSchema = z.discriminatedUnion('kind', [
  addressRequirementSchema,
  serviceRequirementSchema,
]);

export type Requirement = z.infer<typeof requirementSchema>;
export type ServiceRequirement = z.infer<typeof serviceRequirementSchema>;
type AddressRequirement = z.infer<typeof addressRequirementSchema>;

function hasValidAddress(state: NetworkState, requirement: AddressRequirement): boolean {
  const { hostId, assignment } = requirement;
  const cidr = findDeviceCidr(state, hostId);
  const subnet = requireCidr(requirement.subnet);
  if (cidr?.prefixLength !== subnet.prefixLength || !isUsableHost(subnet, cidr.address))
    return false;
  if (assignment === 'dhcp') return getDeviceState(state, hostId).addressOrigin.kind === 'lease';
  return assignment === 'any' || assignment === formatCidr(cidr);
}

/** A blocked service is tried by address, so that deleting its name does not count as a block. */
export function resolveServiceAddress(
  state: NetworkState,
  { kind, hostId, service }: ServiceRequirement,
): Ipv4Address | null {
  if (kind === 'blocked' || service.name === undefined) {
    return findDeviceCidr(state, service.targetId)?.address ?? null;
  }
  const lookup = queryDns(state, hostId, service.name);
  return lookup.outcome === 'answer' ? lookup.address : null;
}

export function connectToService(
  state: NetworkState,
  { hostId, service }: ServiceRequirement,
  destination: Ipv4Address,
): Connection {
  const { protocol, port } = SERVICE_PROFILES[service.kind];
  return testConnection(state, { sourceId: hostId, destination, protocol, port });
}

function meetsRequirement(state: NetworkState, requirement: Requirement): boolean {
  if (requirement.kind === 'address') return hasValidAddress(state, requirement);
  const destination = resolveServiceAddress(state, requirement);
  if (destination === null) return requirement.kind === 'blocked';
  const { request, failure, isLossy } = connectToService(state, requirement, destination);
  const reachesTarget = !request.drop && request.lastDeviceId === requirement.service.targetId;
  return requirement.kind === 'blocked' ? !reachesTarget : reachesTarget && !failure && !isLossy;
}

export function listUnmetRequirements(
  state: NetworkState,
  requirements: readonly Requirement[],
): Requirement[] {
  return requirements.filter((requirement) => !meetsRequirement(state, requirement));
}

/** States the requirement when `isMet`, and otherwise its violation. */
export function describeRequirement(requirement: Requirement, isMet: boolean): string {
  const { hostId } = requirement;
  if (requirement.kind !== 'address') {
    const canConnect = (requirement.kind === 'allowed') === isMet;
    const failure = requirement.kind === 'blocked' ? 'is blocked when it tries to' : "can't";
    return `${hostId} ${canConnect ? 'can' : failure} ${formatServiceAction(requirement.service)}`;
  }
  const { assignment, vlan } = requirement;
  if (assignment === 'dhcp') {
    return `${hostId} ${isMet ? 'gets a' : 'gets no'} VLAN ${vlan} address from DHCP`;
  }
  const address = assignment === 'any' ? `a valid VLAN ${vlan}` : 'its documented';
  return `${hostId} ${isMet ? 'has' : 'lacks'} ${address} address and mask`;
}

/** The parts that a fault is graded on: the reporter's address, if it is unmet, and the report. */
export function listGradedRequirements(
  reported: Requirement,
  unmetRequirements: readonly Requirement[],
): Requirement[] {
  const addressRequirements = unmetRequirements.filter(
    ({ kind, hostId }) => kind === 'address' && hostId === reported.hostId,
  );
  return [...addressRequirements, reported];
}
