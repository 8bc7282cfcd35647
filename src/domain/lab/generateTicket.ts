import { getElement } from '../collections/arrays';
import { drawElement, shuffleElements, type Random } from '../random/random';
import { drawAddressPlan } from './addressPlan';
import { createTopology } from './createTopology';
import { documentSite } from './documentation';
import { FAULT_DEFINITIONS } from './faultTable';
import {
  injectFaults,
  simulateFaults,
  type DrawnFault,
  type Injection,
  type ReportedFault,
} from './injectFaults';
import { INTERNET_SERVICE } from './services';
import { assembleSite, isClient, type Site } from './site';
import { SITE_FACTORIES } from './siteTable';
import { faultKindSchema, type Fault, type FaultKind, type LabLevel, type Ticket } from './ticket';
import { drawSymptom, formatHints, formatTicketTitle } from './ticketText';

/** Reached only when a fault kind fits no topology, which is a programming error. */
const MAX_ATTEMPT_COUNT = 1000;

function isManaged(deviceId: string): boolean {
  return deviceId !== INTERNET_SERVICE.targetId;
}

/** Returns null when no variant of `kind` fits `site` at `level`. */
function drawFault(
  site: Site,
  kind: FaultKind,
  level: LabLevel,
  random: Random,
): DrawnFault | null {
  const variants = FAULT_DEFINITIONS[kind]
    .listVariants(site)
    .filter(({ deviceId }) => isManaged(deviceId))
    .filter(({ nearestDeviceId }) => level > 1 || isClient(site, nearestDeviceId));
  if (variants.length === 0) return null;
  const variant = drawElement(variants, random);
  return { ...variant, kind, outcome: simulateFaults(site, [variant]) };
}

/**
 * Tries `kinds` in random order. Most pairs are invalid, so level 3 tries each fault with every
 * earlier one before it gives up on `site`.
 */
function drawInjection(
  site: Site,
  kinds: FaultKind[],
  level: LabLevel,
  random: Random,
): Injection | null {
  const earlierFaults: DrawnFault[] = [];
  for (const kind of shuffleElements(kinds, random)) {
    const fault = drawFault(site, kind, level, random);
    if (!fault) continue;
    const candidates = level === 3 ? earlierFaults.map((earlier) => [earlier, fault]) : [[fault]];
    for (const faults of candidates) {
      const injection = injectFaults(site, faults, random);
      if (injection) return injection;
    }
    earlierFaults.push(fault);
  }
  return null;
}

function createStoredFault(site: Site, fault: ReportedFault): Fault {
  const { kind, deviceId, reported, cause, evidence, fixSummary, fixEdits } = fault;
  const requirementIndex = site.requirements.indexOf(reported);
  const hints = formatHints(kind, reported, evidence);
  return { kind, deviceId, requirementIndex, hints, cause, evidence, fixSummary, fixEdits };
}

function createTicket(level: LabLevel, site: Site, injection: Injection, random: Random): Ticket {
  const { network, faults, unmetRequirements } = injection;
  const metRequirements = site.requirements.filter((entry) => !unmetRequirements.includes(entry));
  const firstFault = getElement(faults, 0);
  return {
    level,
    siteName: site.name,
    title:
      faults.length > 1
        ? 'Two problems at once'
        : formatTicketTitle(firstFault.kind, firstFault.reported),
    symptoms: faults.map(({ kind, reported }) =>
      drawSymptom(kind, reported, metRequirements, random),
    ),
    documentation: documentSite(site),
    topology: createTopology(site),
    devices: site.nodes.map(({ id, role }) => ({ id, role, isManaged: isManaged(id) })),
    network,
    requirements: site.requirements,
    faults: faults.map((fault) => createStoredFault(site, fault)),
  };
}

/** Rejection sampling: draws sites until one can hold the faults. */
function drawTicket(level: LabLevel, kinds: FaultKind[], random: Random): Ticket {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const createDesign = drawElement(SITE_FACTORIES, random);
    const site = assembleSite(createDesign(drawAddressPlan(random), random));
    const injection = drawInjection(site, kinds, level, random);
    if (injection) return createTicket(level, site, injection, random);
  }
  throw new Error(`no level ${level} ticket was found in ${MAX_ATTEMPT_COUNT} attempts`);
}

export function generateTicket(level: LabLevel, random: Random): Ticket {
  const kinds = faultKindSchema.options.filter((kind) => FAULT_DEFINITIONS[kind].minLevel <= level);
  // A single kind is drawn before the site, so that kinds that fit few sites are as frequent.
  return drawTicket(level, level === 3 ? kinds : [drawElement(kinds, random)], random);
}

/** Generates a level 2 ticket with one fault of `kind`. */
export function generateTicketOfKind(kind: FaultKind, random: Random): Ticket {
  return drawTicket(2, [kind], random);
}
