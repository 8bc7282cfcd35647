import { formatAddress, type Ipv4Address } from '../ipv4/address';
import { clearHostBits, getSiblingBlock } from '../ipv4/blocks';
import { containsAddress, formatCidr, getSubnet, type Cidr } from '../ipv4/subnet';
import { drawElement, drawInteger, type Random } from '../random/random';
import { formatList } from '../text/format';
import { createOptions, type ChoiceProblem, type OptionContent } from './choiceProblem';
import { drawHostCidr } from './drawAddress';
import { formatCode } from './notation';

type RouteSource = { name: string; distance: number; minMetric: number; maxMetric: number };
type Route = { block: Cidr; source: RouteSource; metric: number };
type RouteTable = { best: Route; others: Route[] };

const STATIC: RouteSource = { name: 'Static', distance: 1, minMetric: 0, maxMetric: 0 };
const EBGP: RouteSource = { name: 'eBGP', distance: 20, minMetric: 0, maxMetric: 200 };
const EIGRP: RouteSource = { name: 'EIGRP', distance: 90, minMetric: 2816, maxMetric: 9000 };
const OSPF: RouteSource = { name: 'OSPF', distance: 110, minMetric: 10, maxMetric: 120 };
// Twice `maxMetric` must stay within RIP's limit of 15 hops.
const RIP: RouteSource = { name: 'RIP', distance: 120, minMetric: 1, maxMetric: 7 };
const INTERIOR_SOURCES = [EIGRP, OSPF, RIP];
const SOURCES = [STATIC, EBGP, ...INTERIOR_SOURCES];

const DEFAULT_ROUTE: Route = { block: { address: 0, prefixLength: 0 }, source: STATIC, metric: 0 };

function drawRoute(cidr: Cidr, sources: readonly RouteSource[], random: Random): Route {
  const source = drawElement(sources, random);
  return {
    block: clearHostBits(cidr),
    source,
    metric: drawInteger(source.minMetric, source.maxMetric, random),
  };
}

function resizeBlock(cidr: Cidr, prefixOffset: number): Cidr {
  return { ...cidr, prefixLength: cidr.prefixLength + prefixOffset };
}

/** A shorter match, and a block that is adjacent to the destination's. */
function drawDistractorRoutes(target: Cidr, random: Random): Route[] {
  const shorterBlock = resizeBlock(target, -drawInteger(1, 8, random));
  const adjacentBlock = getSiblingBlock(resizeBlock(target, drawInteger(-1, 2, random)));
  return [shorterBlock, adjacentBlock].map((block) => drawRoute(block, SOURCES, random));
}

function drawPrefixTable(target: Cidr, random: Random): RouteTable {
  const distractorRoutes = drawDistractorRoutes(target, random);
  // A distractor is repeated, so that a repeated block does not reveal the key in the other tables.
  const { block, source } = drawElement(distractorRoutes, random);
  const repeatedRoute = drawRoute(
    block,
    SOURCES.filter((other) => other !== source),
    random,
  );
  return {
    best: drawRoute(target, INTERIOR_SOURCES, random),
    others: [...distractorRoutes, repeatedRoute, DEFAULT_ROUTE],
  };
}

function drawDistanceTable(target: Cidr, random: Random): RouteTable {
  const best = drawRoute(target, [STATIC, EBGP, EIGRP, OSPF], random);
  const samePrefixRoute = drawRoute(
    target,
    SOURCES.filter(({ distance }) => distance > best.source.distance),
    random,
  );
  return {
    best,
    others: [samePrefixRoute, ...drawDistractorRoutes(target, random), DEFAULT_ROUTE],
  };
}

function drawMetricTable(target: Cidr, random: Random): RouteTable {
  const best = drawRoute(target, INTERIOR_SOURCES, random);
  const samePrefixRoute = {
    ...best,
    metric: best.metric + drawInteger(1, best.source.maxMetric, random),
  };
  return {
    best,
    others: [samePrefixRoute, ...drawDistractorRoutes(target, random), DEFAULT_ROUTE],
  };
}

function drawDefaultTable(target: Cidr, random: Random): RouteTable {
  const blocks = [-4, -2, 0, 2].map((offset) => getSiblingBlock(resizeBlock(target, offset)));
  return { best: DEFAULT_ROUTE, others: blocks.map((block) => drawRoute(block, SOURCES, random)) };
}

const DEFAULT_TABLE_PROBABILITY = 0.1;
/** One generator for each rule that can decide between matching routes. */
const TABLE_GENERATORS = [drawPrefixTable, drawDistanceTable, drawMetricTable];

function describeCoverage({ block }: Route): string {
  const { network, broadcast } = getSubnet(block);
  return `${formatAddress(network)} to ${formatAddress(broadcast)}`;
}

function describeRejection(route: Route, best: Route, destination: Ipv4Address): string {
  if (!containsAddress(route.block, destination))
    return `It covers only ${describeCoverage(route)}.`;
  if (route.block.prefixLength < best.block.prefixLength)
    return 'It matches, but so does a longer prefix.';
  return route.source === best.source
    ? 'Its metric is higher.'
    : 'Its administrative distance is higher.';
}

function listSelectionSteps({ best, others }: RouteTable, destination: Ipv4Address): string[] {
  const matches = others.filter(({ block }) => containsAddress(block, destination));
  const excludedBlocks = others
    .filter((route) => !matches.includes(route))
    .map(({ block }) => formatCode(formatCidr(block)));
  const matchStep = `Rule out what does not contain the destination: ${formatList([...new Set(excludedBlocks)])}.`;
  if (matches.length === 0) return [matchStep, 'Only the **default route** is left.'];

  const steps = [matchStep, `The longest prefix that matches is **/${best.block.prefixLength}**.`];
  const samePrefixRoute = matches.find(
    ({ block }) => block.prefixLength === best.block.prefixLength,
  );
  const { name, distance } = best.source;
  if (!samePrefixRoute)
    return [...steps, 'One route has it, so distance and metric do not matter.'];
  if (samePrefixRoute.source !== best.source) {
    return [
      ...steps,
      `Two routes have it. The lower administrative distance wins: **${name} ${distance}** beats ${samePrefixRoute.source.name} ${samePrefixRoute.source.distance}.`,
    ];
  }
  return [
    ...steps,
    `Two ${name} routes have it, both with distance ${distance}.`,
    `The lower metric wins: **${best.metric}** beats ${samePrefixRoute.metric}.`,
  ];
}

function createRouteOption({ block, source, metric }: Route, rationale: string): OptionContent {
  return {
    text: formatCode(formatCidr(block)),
    detail: `${source.name} · AD ${source.distance} · metric ${metric}`,
    rationale,
  };
}

/** The options are the rows of the routing table. */
export function generateRouteProblem(random: Random): ChoiceProblem {
  const target = drawHostCidr(drawInteger(18, 28, random), random);
  const drawTable =
    random() < DEFAULT_TABLE_PROBABILITY ? drawDefaultTable : drawElement(TABLE_GENERATORS, random);
  const table = drawTable(target, random);
  const key = createRouteOption(table.best, `It covers ${describeCoverage(table.best)}.`);
  const distractors = table.others.map((route) =>
    createRouteOption(route, describeRejection(route, table.best, target.address)),
  );
  return {
    itemKey: formatAddress(target.address),
    prompt: 'Which route wins for this destination?',
    subject: { kind: 'address', text: formatAddress(target.address) },
    options: createOptions(key, distractors, random),
    solution: { kind: 'steps', steps: listSelectionSteps(table, target.address) },
  };
}
