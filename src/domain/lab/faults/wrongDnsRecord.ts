import { listHosts } from '../../network/devices';
import { getHostAddress, STALE_HOST_NUMBER } from '../addressPlan';
import type { FaultDefinition } from '../faultDefinition';
import { createEvidence } from '../faultTargets';
import { findSegment, getStaticAddress, isClient } from '../site';
import { SYMPTOMS } from '../symptoms';

export const wrongDnsRecord: FaultDefinition = {
  title: 'Wrong DNS record',
  objectiveId: '3.4',
  topic: 'DNS records',
  minLevel: 2,
  symptoms: [SYMPTOMS.readdressing, SYMPTOMS.backupRestore, SYMPTOMS.linkUp],
  hints: [
    'Try the destination by its address, then by its name.',
    'Compare the address that the name resolves to with the documentation.',
  ],
  listVariants: (site) =>
    site.services.flatMap(({ name, targetId }) => {
      const segment = findSegment(site, targetId);
      const client = listHosts(site.network).find(({ id }) => isClient(site, id));
      if (name === undefined || !segment || !client) return [];
      const staleAddress = getHostAddress(segment.subnet, STALE_HOST_NUMBER);
      const record = { name, address: getStaticAddress(site.network, targetId) };
      const fix = { type: 'setDnsRecord', deviceId: site.dnsServerId, record } as const;
      return {
        deviceId: site.dnsServerId,
        injectionEdits: [{ ...fix, record: { name, address: staleAddress } }],
        fixEdits: [fix],
        cause: `${site.dnsServerId} answered \`${name}\` with \`${staleAddress}\`, but ${targetId} is at \`${record.address}\`.`,
        fixSummary: `Set the A record for \`${name}\` to \`${record.address}\`.`,
        evidence: [createEvidence(client, `nslookup ${name}`, staleAddress)],
      };
    }),
};
