import fc from 'fast-check';
import { requireAddress } from '../ipv4/address';
import { requireCidr } from '../ipv4/subnet';
import { selectRoute } from './routing';

const ROUTES = [
  { name: 'default', destination: requireCidr('0.0.0.0/0'), distance: 1 },
  { name: 'static /16', destination: requireCidr('10.1.0.0/16'), distance: 1 },
  { name: 'OSPF /16', destination: requireCidr('10.1.0.0/16'), distance: 110 },
  { name: 'metric 20', destination: requireCidr('10.1.2.0/24'), distance: 110, metric: 20 },
  { name: 'metric 10', destination: requireCidr('10.1.2.0/24'), distance: 110, metric: 10 },
];

test.each([
  ['10.1.2.3', 'metric 10'],
  ['10.1.3.3', 'static /16'],
  ['10.2.0.1', 'default'],
])('%s selects the route "%s" in any table order', (address, expectedName) => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ROUTES, { minLength: ROUTES.length }), (routes) => {
      expect(selectRoute(routes, requireAddress(address))?.name).toBe(expectedName);
    }),
  );
});

test('an address outside every route selects none', () => {
  expect(selectRoute(ROUTES.slice(1), requireAddress('10.2.0.1'))).toBeNull();
});
