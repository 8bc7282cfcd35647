import fc from 'fast-check';
import { findLayoutFaults } from './findLayoutFaults';
import { layoutTopology } from './layoutTopology';

const OFFICE = {
  nodes: [
    { id: 'R1', kind: 'router', column: 1.5, row: 0 },
    { id: 'SW1', kind: 'switch', column: 1.5, row: 1 },
    { id: 'PC1', kind: 'desktop', column: 0, row: 2, caption: '10.4.10.20/26' },
    { id: 'PRN1', kind: 'printer', column: 1.5, row: 2 },
  ],
  links: [
    { from: 'R1', to: 'SW1', fromLabel: 'Gi0/0', toLabel: 'Gi0/1' },
    { from: 'SW1', to: 'PC1', label: 'Gi0/2' },
    { from: 'SW1', to: 'PRN1', label: 'Gi0/3' },
  ],
  zones: [{ label: 'Sales', nodeIds: ['PC1'] }],
};

test('an office network has no layout fault at any screen width', () => {
  fc.assert(
    fc.property(fc.integer({ min: 286, max: 680 }), (width) => {
      expect(findLayoutFaults(layoutTopology(OFFICE, width))).toEqual([]);
    }),
  );
});

test('a node with a link below it has its label at the side', () => {
  const [router] = layoutTopology(OFFICE, 356).nodes;
  expect(router.labelBox.left).toBeGreaterThan(router.box.left + router.box.width);
});

test('a link through a node is a layout fault', () => {
  const topology = { nodes: OFFICE.nodes, links: [{ from: 'R1', to: 'PRN1' }] };
  expect(findLayoutFaults(layoutTopology(topology, 356))).toEqual([
    'link R1-PRN1 passes through SW1',
  ]);
});
