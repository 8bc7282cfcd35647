import { sumBy } from '../../src/domain/collections/arrays';
import type { Exhibit } from '../../src/domain/content/exhibit';
import { findLayoutFaults } from '../../src/domain/topology/findLayoutFaults';
import { layoutTopology } from '../../src/domain/topology/layoutTopology';
import type { Topology } from '../../src/domain/topology/topology';
import { getColumnWidths, getTableInset, NARROW_FONT_SIZE } from '../../src/ui/tableLayout';
import { checkRange, findDuplicates } from './violation';

/** The inside of an exhibit's card on screens that are 320 and 390 pt wide. */
const NARROW_CANVAS_WIDTH = 286;
const REGULAR_CANVAS_WIDTH = 356;

export function checkTopology(topology: Topology): string[] {
  const nodeIds = topology.nodes.map(({ id }) => id);
  const referencedIds = [
    ...topology.links.flatMap(({ from, to }) => [from, to]),
    ...(topology.zones ?? []).flatMap((zone) => zone.nodeIds),
  ];
  const invalidIds = [
    ...findDuplicates(nodeIds),
    ...referencedIds.filter((id) => !nodeIds.includes(id)),
  ];
  if (invalidIds.length > 0)
    return invalidIds.map((id) => `node id "${id}" is unknown or repeated`);
  return [NARROW_CANVAS_WIDTH, REGULAR_CANVAS_WIDTH].flatMap((width) =>
    findLayoutFaults(layoutTopology(topology, width)).map((fault) => `at width ${width}, ${fault}`),
  );
}

/** Checks that an exhibit fits the smallest phone. The schema limits terminal lines. */
export function checkExhibit(exhibit: Exhibit): string | string[] | false {
  if (exhibit.kind === 'topology') return checkTopology(exhibit);
  if (exhibit.kind === 'terminal') return false;
  const minColumnWidths = getColumnWidths([exhibit.columns, ...exhibit.rows], 0, NARROW_FONT_SIZE);
  const width =
    sumBy(minColumnWidths, (columnWidth) => columnWidth) + getTableInset(exhibit.columns.length);
  return checkRange('table width', width, 0, NARROW_CANVAS_WIDTH + 2);
}
