import type { FaultDefinition } from '../faultDefinition';
import { changeAddressing, createEvidence, listStaticHosts } from '../faultTargets';
import { getSegment, isClient } from '../site';
import { SYMPTOMS } from '../symptoms';

export const wrongDnsServer: FaultDefinition = {
  title: 'Wrong DNS server',
  objectiveId: '5.5',
  topic: 'Path and DNS commands',
  minLevel: 1,
  symptoms: [SYMPTOMS.hostSetup, SYMPTOMS.readdressing, SYMPTOMS.backupRestore],
  hints: [
    'Try the destination by its address, then by its name.',
    'Check which server {host} asks when it looks up a name.',
  ],
  listVariants: (site) => {
    const { unusedAddress } = getSegment(site, site.dnsServerId);
    const name = site.services.find((service) => service.name)?.name;
    return listStaticHosts(site)
      .filter(({ id }) => isClient(site, id))
      .map((host) => ({
        ...changeAddressing(host, { dnsServer: unusedAddress }),
        cause: `${host.id} sent its DNS queries to \`${unusedAddress}\`, where no server answers. Addresses worked, but names did not.`,
        fixSummary: `Set ${host.id}'s DNS server to \`${host.dnsServer}\`.`,
        evidence: [createEvidence(host, `nslookup ${name}`, unusedAddress)],
      }));
  },
};
