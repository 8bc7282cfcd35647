import blueprint from '../../../content/blueprint.json';
import { createRange, getElement } from '../collections/arrays';
import { simulateNetwork } from '../network/simulateNetwork';
import { createSeededRandom } from '../random/random';
import { runCommand } from '../terminal/runCommand';
import { suggestNextTokens } from '../terminal/suggestions';
import { findLayoutFaults } from '../topology/findLayoutFaults';
import { layoutTopology } from '../topology/layoutTopology';
import { drawAddressPlan } from './addressPlan';
import { createDebrief } from './debrief';
import { applyEdits } from './edits';
import { FAULT_DEFINITIONS } from './faultTable';
import { generateTicket, generateTicketOfKind } from './generateTicket';
import { gradeTicket } from './gradeTicket';
import { listUnmetRequirements } from './requirement';
import { assembleSite } from './site';
import { SITE_FACTORIES } from './siteTable';
import { faultKindSchema, ticketSchema, type Ticket } from './ticket';

const SEEDS = createRange(1000);
const LEVELS = [1, 2, 3] as const;

describe('over 1,000 seeds', () => {
  const tickets = SEEDS.map((seed) =>
    generateTicket(getElement(LEVELS, seed % 3), createSeededRandom(seed)),
  );

  const debriefs = tickets.map(createDebrief);

  function listFailingSeeds(predicate: (ticket: Ticket, seed: number) => boolean): number[] {
    return tickets.flatMap((ticket, seed) => (predicate(ticket, seed) ? [] : seed));
  }

  test('the healthy network meets its requirements', () => {
    const unmetRequirements = SITE_FACTORIES.flatMap((createDesign, siteIndex) =>
      SEEDS.filter((seed) => seed % SITE_FACTORIES.length === siteIndex).flatMap((seed) => {
        const random = createSeededRandom(seed);
        const { network, requirements } = assembleSite(
          createDesign(drawAddressPlan(random), random),
        );
        return listUnmetRequirements(simulateNetwork(network), requirements);
      }),
    );
    expect(unmetRequirements).toEqual([]);
  });

  test('the faulted network fails a requirement for each fault and scores nothing', () => {
    const failingSeeds = listFailingSeeds((ticket) => {
      const { correctCount, faults } = gradeTicket(ticket, ticket.network);
      return correctCount === 0 && faults.every(({ isFixed }) => !isFixed);
    });
    expect(failingSeeds).toEqual([]);
  });

  test('the reference fix scores 100%', () => {
    const failingSeeds = listFailingSeeds((ticket) => {
      const edits = ticket.faults.flatMap(({ fixEdits }) => fixEdits);
      const { correctCount, parts } = gradeTicket(ticket, applyEdits(ticket.network, edits));
      return correctCount === parts.length;
    });
    expect(failingSeeds).toEqual([]);
  });

  test('fixing one of two faults is credited to that fault alone', () => {
    const failingSeeds = listFailingSeeds(
      (ticket) =>
        ticket.level < 3 ||
        ticket.faults.every(({ kind, fixEdits }) => {
          const { faults } = gradeTicket(ticket, applyEdits(ticket.network, fixEdits));
          return faults.every((fault) => fault.isFixed === (fault.kind === kind));
        }),
    );
    expect(failingSeeds).toEqual([]);
  });

  test('each fault has a revealing output line that its fix removes', () => {
    const failingSeeds = listFailingSeeds((ticket, seed) =>
      getElement(debriefs, seed).every(({ evidence: [output] }, faultIndex) => {
        const line = output?.lines[output.highlightLineIndex];
        if (!output || !line) return false;
        const fixed = applyEdits(ticket.network, ticket.faults[faultIndex]?.fixEdits ?? []);
        return !runCommand(simulateNetwork(fixed), output.deviceId, output.command).includes(line);
      }),
    );
    expect(failingSeeds).toEqual([]);
  });

  test('suggestion chips can build every revealing command', () => {
    const failingSeeds = listFailingSeeds(({ network, faults }) => {
      const state = simulateNetwork(network);
      return faults
        .flatMap(({ evidence }) => evidence)
        .every(({ deviceId, command }) =>
          command.split(' ').every((token, index, tokens) => {
            const suggestions = suggestNextTokens(
              state,
              deviceId,
              tokens.slice(0, index).join(' '),
            );
            return suggestions.some((suggestion) => suggestion.token === token);
          }),
        );
    });
    expect(failingSeeds).toEqual([]);
  });

  test('the debrief has a packet path through the misconfigured device', () => {
    const failingSeeds = listFailingSeeds((ticket, seed) =>
      getElement(debriefs, seed).every(
        ({ packetPath }, index) =>
          packetPath?.deviceIds[packetPath.stopIndex] === ticket.faults[index]?.deviceId,
      ),
    );
    expect(failingSeeds).toEqual([]);
  });

  test('a ticket is valid after JSON serialization', () => {
    const failingSeeds = listFailingSeeds(
      (ticket) => ticketSchema.safeParse(JSON.parse(JSON.stringify(ticket))).success,
    );
    expect(failingSeeds).toEqual([]);
  });

  test('a ticket has no unfilled placeholder', () => {
    const failingSeeds = listFailingSeeds(
      (ticket) => !/\{\w+\}|undefined/.test(JSON.stringify(ticket)),
    );
    expect(failingSeeds).toEqual([]);
  });

  test('only level 3 has two faults', () => {
    expect(
      listFailingSeeds(({ level, faults }) => faults.length === (level === 3 ? 2 : 1)),
    ).toEqual([]);
  });

  test("a level 1 fault is on the reporter's device or its switch", () => {
    const failingSeeds = listFailingSeeds(({ level, faults, requirements, topology }) =>
      faults.every(({ deviceId, requirementIndex }) => {
        const link = topology.links.find(({ to }) => to === requirements[requirementIndex]?.hostId);
        return level > 1 || deviceId === link?.from || deviceId === link?.to;
      }),
    );
    expect(failingSeeds).toEqual([]);
  });

  test.each([286, 356])(
    'the diagrams of the first 100 tickets have no overlap at a width of %i pt',
    (width) => {
      const layouts = tickets.slice(0, 100).map(({ topology }) => layoutTopology(topology, width));
      expect(layouts.flatMap(findLayoutFaults)).toEqual([]);
    },
  );

  test('every fault kind occurs', () => {
    const kinds = tickets.flatMap(({ faults }) => faults.map(({ kind }) => kind));
    expect(new Set(kinds)).toEqual(new Set(faultKindSchema.options));
  });

  test('every topology occurs', () => {
    expect(new Set(tickets.map(({ siteName }) => siteName)).size).toBe(SITE_FACTORIES.length);
  });
});

test('a seed always gives the same ticket', () => {
  expect(generateTicket(3, createSeededRandom(7))).toEqual(
    generateTicket(3, createSeededRandom(7)),
  );
});

describe.each(faultKindSchema.options)('%s', (kind) => {
  test('can be requested', () => {
    expect(generateTicketOfKind(kind, createSeededRandom(1)).faults).toMatchObject([{ kind }]);
  });

  test('names a topic of its objective', () => {
    const { objectiveId, topic } = FAULT_DEFINITIONS[kind];
    const objective = blueprint.domains
      .flatMap(({ objectives }) => objectives)
      .find(({ id }) => id === objectiveId);
    expect(objective?.topics.map(({ name }) => name)).toContain(topic);
  });
});
