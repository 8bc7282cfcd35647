import fc from 'fast-check';
import { buildNetwork } from '../../../../testing/builders/network';
import { getDevice } from '../../network/devices';
import { networkSchema, type Device } from '../../network/network';
import { simulateNetwork } from '../../network/simulateNetwork';
import { createSeededRandom } from '../../random/random';
import { runCommand } from '../../terminal/runCommand';
import { generateTicket } from '../generateTicket';
import { formatAclRuleForm } from './aclRuleForm';
import { countChanges } from './countChanges';
import { formatDeviceForm, parseDeviceForm, type DeviceFormValues } from './deviceForm';

const ROUTER = getDevice(buildNetwork(), 'R1');
const VALUES = formatDeviceForm(ROUTER);

/** Returns `device` when the form is invalid, as the app does. */
function submitForm(device: Device, values: DeviceFormValues): Device {
  const result = parseDeviceForm(values, device);
  return result.isValid ? result.value : device;
}

function buildRouteValues(hostNumbers: number[]): DeviceFormValues {
  const routes = hostNumbers.map((hostNumber) => ({
    destination: '0.0.0.0',
    mask: '0',
    nextHop: `10.0.0.${hostNumber}`,
  }));
  return { ...VALUES, routes };
}

test('an unedited form is valid and changes no command output', () => {
  const property = fc.property(fc.nat(), (seed) => {
    const { network } = generateTicket(3, createSeededRandom(seed));
    const results = network.devices.map((device) =>
      parseDeviceForm(formatDeviceForm(device), device),
    );
    const listOutputs = (devices: Device[]) => {
      const state = simulateNetwork({ ...network, devices });
      return devices.map(({ id }) =>
        ['show config', 'ipconfig /all', 'ip route'].map((command) =>
          runCommand(state, id, command),
        ),
      );
    };
    const devices = results.flatMap((result) => (result.isValid ? result.value : []));
    expect(listOutputs(devices)).toEqual(listOutputs(network.devices));
  });
  fc.assert(property, { numRuns: 30 });
});

test('an error is indexed by the path of its field', () => {
  expect(parseDeviceForm(buildRouteValues([2, 256]), ROUTER)).toEqual({
    isValid: false,
    errors: { 'routes.1.nextHop': 'Enter a valid IPv4 address' },
  });
});

test.each([
  { draft: [1, 2, 3], changeCount: 0 },
  { draft: [2, 3], changeCount: 1 },
  { draft: [1, 9, 3], changeCount: 1 },
  { draft: [3, 1, 2], changeCount: 1 },
  { draft: [9, 2, 3, 4], changeCount: 2 },
])('editing the list 1, 2, 3 to $draft counts as $changeCount', ({ draft, changeCount }) => {
  expect(countChanges(buildRouteValues([1, 2, 3]), buildRouteValues(draft))).toBe(changeCount);
});

/** Submits each list of the form separately, so that an invalid one does not block the others. */
function submitTexts(device: Device, address: string, mask: string, other: string): Device {
  const { adapters, interfaces, acls, scopes, records } = formatDeviceForm(device);
  const options = { gateway: other, dnsServer: other };
  const rule = {
    ...formatAclRuleForm(),
    protocol: 'tcp',
    source: `${address} ${mask}`,
    destination: other,
    port: mask,
  } as const;
  const changes: Partial<DeviceFormValues>[] = [
    { adapters: adapters.map((entry) => ({ ...entry, address, mask, ...options })) },
    {
      interfaces: interfaces.map((entry) => ({
        ...entry,
        address: other,
        mask,
        dhcpRelay: address,
      })),
    },
    { routes: [{ destination: address, mask, nextHop: other }] },
    { acls: acls.map(({ name }) => ({ name, rules: [rule] })) },
    {
      scopes: scopes.map(({ subnet }) => ({
        subnet,
        firstAddress: address,
        lastAddress: other,
        ...options,
      })),
    },
    { records: records.map(({ name }) => ({ name, address })) },
  ];
  return changes.reduce(
    (current, change) => submitForm(current, { ...formatDeviceForm(current), ...change }),
    device,
  );
}

test('random text in every field leaves a network that can be stored and simulated', () => {
  const address = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.ipV4(),
    fc.constantFrom('', '0.0.0.0', '255.255.255.255', '127.0.0.1', '169.254.1.1'),
    fc.constantFrom('10.0.10.1', '10.0.10.2', '10.0.10.20', '10.0.20.5', '10.0.0.2'),
  );
  const mask = fc.oneof(fc.string(), fc.nat(33).map(String), fc.constantFrom('0', '24', '32'));
  const scope = { subnet: '10.0.10.0/24', firstAddress: '10.0.10.20', lastAddress: '10.0.10.30' };
  const network = buildNetwork({
    pc2: { address: 'dhcp' },
    r1: { dhcpScopes: [scope], acls: [{ name: 'LAN', rules: [] }] },
  });
  const targets = fc.subarray(network.devices, { minLength: 1 });
  const property = fc.property(targets, address, mask, address, (editedDevices, ...texts) => {
    const devices = network.devices.map((device) =>
      editedDevices.includes(device) ? submitTexts(device, ...texts) : device,
    );
    const state = simulateNetwork(networkSchema.parse({ ...network, devices }));
    for (const deviceId of ['PC1', 'PC2', 'R1']) {
      for (const input of [
        'ping intranet.corp.example',
        `trace ${texts[0]}`,
        'ipconfig',
        'show route',
      ]) {
        expect(runCommand(state, deviceId, input)).not.toHaveLength(0);
      }
    }
  });
  fc.assert(property, { numRuns: 100 });
});
