import { buildNetwork } from '../../../testing/builders/network';
import { getDevice } from '../network/devices';
import { applyEdits, type NetworkEdit } from './edits';

const USE_DHCP: NetworkEdit = {
  type: 'setHostAddressing',
  deviceId: 'PC1',
  addressing: { address: 'dhcp' },
};

test('an edit does not mutate its input', () => {
  const network = buildNetwork();
  applyEdits(network, [USE_DHCP, { type: 'removeRoute', deviceId: 'R1', index: 0 }]);
  expect(network).toEqual(buildNetwork());
});

test('switching a host to DHCP clears its static options', () => {
  expect(getDevice(applyEdits(buildNetwork(), [USE_DHCP]), 'PC1')).toEqual({
    kind: 'host',
    id: 'PC1',
    os: 'windows',
    address: 'dhcp',
  });
});

test.each<NetworkEdit>([
  { type: 'removeRoute', deviceId: 'R1', index: 5 },
  { type: 'removeRoute', deviceId: 'PC1', index: 0 },
  { type: 'moveAclRule', deviceId: 'R1', aclName: 'NONE', index: 0, toIndex: 1 },
  { type: 'setSwitchPort', deviceId: 'SW1', port: { name: 'Gi0/9' } },
])('$type on $deviceId changes nothing when its target does not exist', (edit) => {
  expect(applyEdits(buildNetwork(), [edit])).toEqual(buildNetwork());
});
