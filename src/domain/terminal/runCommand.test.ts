import fc from 'fast-check';
import { buildNetwork } from '../../../testing/builders/network';
import { TERMINAL_COLUMN_COUNT } from '../content/exhibit';
import { simulateNetwork } from '../network/simulateNetwork';
import { runCommand } from './runCommand';
import { suggestNextTokens } from './suggestions';

type Overrides = Parameters<typeof buildNetwork>[0];

const NAME = 'intranet.corp.example';
const NO_RETURN_ROUTE: Overrides = { r2: { routes: [] } };
const ROUTING_LOOP: Overrides = {
  r2: { routes: [{ destination: '0.0.0.0/0', nextHop: '10.0.0.1' }] },
};
const NO_GATEWAY: Overrides = { pc1: { gateway: undefined }, pc2: { gateway: undefined } };
const DNS_ONLY: Overrides = {
  r1: {
    acls: [
      {
        name: 'LAN',
        rules: [
          {
            action: 'permit',
            protocol: 'udp',
            source: 'any',
            destination: '10.0.20.5/32',
            port: 53,
          },
        ],
      },
    ],
  },
  r1Lan: { inboundAcl: 'LAN' },
};
const DUPLEX_MISMATCH: Overrides = { pc1: { speed: 100, duplex: 'full' } };
const WEB_SESSION: Overrides = { pc1: { tcpSessions: [{ name: NAME, port: 443 }] } };

function getOutput(deviceId: string, input: string, overrides: Overrides = {}): string {
  return runCommand(simulateNetwork(buildNetwork(overrides)), deviceId, input).join('\n');
}

test.each<[string, string, string | RegExp, Overrides]>([
  ['PC1', `ping ${NAME}`, 'Reply from 10.0.20.5: time=2ms TTL=62', {}],
  ['PC1', 'ping 10.0.20.5', 'Request timed out.', NO_RETURN_ROUTE],
  ['PC1', 'ping 10.0.10.99', /10\.0\.10\.11:\s+Destination host unreachable/, {}],
  ['PC1', 'ping 10.9.9.9', /10\.0\.0\.2:\s+Destination net unreachable/, {}],
  ['PC1', 'ping 10.9.9.9', 'TTL expired in transit.', ROUTING_LOOP],
  ['PC1', 'ping 10.0.20.5', 'General failure.', NO_GATEWAY],
  ['PC1', 'ping nowhere', 'could not find host', {}],
  ['PC1', 'ping 10.0.20.5', '50% loss', DUPLEX_MISMATCH],
  ['PC1', 'ping -n 2 localhost', 'Sent = 2, Received = 2', {}],
  ['PC1', 'tracert 10.0.20.5', /10\.0\.10\.1\n.*10\.0\.0\.2\n.*10\.0\.20\.5\nTrace complete/, {}],
  ['PC1', 'ipconfig', 'Media disconnected', { sw1Ports: { 'Gi0/2': { isShutdown: true } } }],
  ['PC1', 'ipconfig /all', /DNS Servers.*10\.0\.20\.5/, {}],
  ['PC1', 'ipconfig /renew', 'unable to contact your DHCP server', { pc1: { address: 'dhcp' } }],
  ['PC1', 'nslookup nowhere', 'Non-existent domain', {}],
  ['PC1', `nslookup ${NAME} 10.0.20.9`, 'DNS request timed out.', {}],
  ['PC1', 'arp -a', /10\.0\.10\.1 +02-1a-.*dynamic/, {}],
  ['PC1', 'arp -a', 'No ARP Entries Found.', { sw1Ports: { 'Gi0/2': { vlan: 30 } } }],
  ['PC1', 'netstat', /10\.0\.20\.5:443 +ESTABLISHED/, WEB_SESSION],
  ['PC1', 'netstat', 'SYN_SENT', { ...WEB_SESSION, ...DNS_ONLY }],
  ['PC1', 'route print', /0\.0\.0\.0\/0 +10\.0\.10\.1/, {}],
  ['PC1', `telnet ${NAME} 22`, 'Connection refused', {}],
  ['SRV1', 'netstat -a', /TCP :443.*LISTEN\nUDP :53/, {}],
  ['PC2', 'ip addr', 'inet 10.0.10.12/24', {}],
  ['PC2', 'ip route', 'default via 10.0.10.1 dev eth0', {}],
  ['PC2', 'ip neigh', '10.0.10.1 lladdr 02:1a:', {}],
  ['PC2', 'ping 10.0.20.5', 'Packet filtered', DNS_ONLY],
  ['PC2', 'ping 10.0.20.5', 'Network is unreachable', NO_GATEWAY],
  ['PC2', 'ping nowhere', 'Name or service not known', {}],
  ['PC2', `ping ${NAME}`, 'Temporary failure in name resolution', NO_RETURN_ROUTE],
  ['PC2', 'traceroute 10.0.20.9', /3 {2}10\.0\.0\.2 .*!H/, {}],
  ['PC2', `dig ${NAME}`, 'IN A 10.0.20.5', {}],
  ['PC2', 'dig nowhere', 'NXDOMAIN', {}],
  ['PC2', `dig @10.0.10.1 ${NAME}`, 'connection refused', {}],
  ['PC2', `nslookup ${NAME}`, /10\.0\.20\.5#53\n\nName: .*\nAddress: 10\.0\.20\.5$/, {}],
  ['PC2', 'nslookup nowhere', "** server can't find nowhere: NXDOMAIN", {}],
  ['PC2', `nslookup ${NAME} 10.0.20.9`, 'no servers could be reached', {}],
  ['PC2', 'ping 10.0.10.99', '+4 errors, 100% packet loss', {}],
  ['SW1', 'ping 10.0.20.5', '!!!!!', {}],
  ['R1', 'ping 10.0.10.99', '\n.....\n', {}],
  ['R1', 'ping 10.9.9.9', '\nUUUUU\n', {}],
  ['R1', 'show ip interface', 'is administratively down', { r1Lan: { isShutdown: true } }],
  ['SW1', 'show vlan', /10 +STAFF +active +Gi0\/2, Gi0\/3/, {}],
  ['SW1', 'show interfaces status', /Gi0\/2 +connected +10 +a-half +a-100\n/, DUPLEX_MISMATCH],
  ['SW1', 'show interfaces Gi0/2', / 0 CRC\n.*\n +[1-9]\d* late collisions/, DUPLEX_MISMATCH],
  ['SW1', 'show mac-address-table', /30 .*Gi0\/2/, { sw1Ports: { 'Gi0/2': { vlan: 30 } } }],
  [
    'SW1',
    'show power',
    'Remaining: 24.6 W',
    { sw1: { poeBudgetWatts: 40 }, pc1: { poeWatts: 15.4 } },
  ],
  ['SW1', 'show config', 'switchport trunk allowed vlan 10,30', {}],
  ['R1', 'show route', 'S* 0.0.0.0/0 [1/0] via 10.0.0.2', {}],
  [
    'R1',
    'show arp',
    /10\.0\.10\.9 +Incomplete/,
    { r1: { routes: [{ destination: '0.0.0.0/0', nextHop: '10.0.10.9' }] } },
  ],
  [
    'R1',
    'show config',
    /ip access-group LAN in[^]*10 permit udp any host 10\.0\.20\.5 eq 53/,
    DNS_ONLY,
  ],
])('%s: "%s" prints %s', (deviceId, input, expected, overrides) => {
  expect(getOutput(deviceId, input, overrides)).toMatch(expected);
});

test.each([
  ['SW1', '  SH  INT  Stat ', 'show interfaces status'],
  ['SW1', 'show interface GigabitEthernet 0/2', 'show interfaces Gi0/2'],
  ['SW1', 'sh mac add', 'show mac-address-table'],
  ['SW1', 'sh run', 'show config'],
  ['SW1', 'sh conf', 'show config'],
  ['R1', 'sh ip ro', 'show route'],
  ['PC1', 'IPCONFIG/ALL', 'ipconfig /all'],
  ['PC1', 'arp –a', 'arp -a'],
  ['PC1', 'Ping 10,0,020,5', 'ping 10.0.20.5'],
  ['PC2', 'ip a', 'ip addr'],
])('%s: "%s" means "%s"', (deviceId, input, canonicalInput) => {
  expect(getOutput(deviceId, input)).toBe(getOutput(deviceId, canonicalInput));
});

test.each([
  ['R1', 'sh r', 'Ambiguous command "r".\nTry: route, running-config'],
  ['R1', 'reload', 'This lab has no command "reload".\nTry: show, ping, traceroute'],
  ['R1', 'show vlan', 'That works on a switch, but not here.\nTry: help'],
  ['R1', 'conf t', 'Change settings in the Configure tab.'],
  ['R2', 'show interfaces Gi0/7', '% No such interface.\nTry: Gi0/0, Gi0/1'],
  ['PC1', 'ping', 'Incomplete command.\nTry: <target>'],
  ['PC1', 'ipconfig /?', 'Try: /all, /renew'],
  ['PC2', 'ipconfig', 'That works on Windows, but not here.\nTry: ip addr, ip route'],
  ['PC2', 'ipconfig /flushdns', 'That works on Windows, but not here.\nTry: ip addr, ip route'],
  ['PC1', 'dig', 'That works on Linux, but not here.\nTry: nslookup'],
])('%s: "%s" explains what to do instead', (deviceId, input, expected) => {
  expect(getOutput(deviceId, input)).toBe(expected);
});

test('random text never throws and never exceeds the column count', () => {
  const state = simulateNetwork(buildNetwork());
  const token = fc.oneof(
    fc.constantFrom('ping', 'show', 'ip', 'int', 'dig', 'nslookup', 'trace', 'telnet', 'route'),
    fc.constantFrom('constructor', '__proto__', '<target>', '@', '-n', '?', 'g0/1', 'a'.repeat(90)),
    fc.ipV4(),
    fc.string({ unit: 'binary' }),
  );
  const property = fc.property(fc.array(token, { maxLength: 4 }), (tokens) =>
    ['PC1', 'PC2', 'SW1', 'R1'].every((deviceId) => {
      suggestNextTokens(state, deviceId, tokens.join(' '));
      const lines = runCommand(state, deviceId, tokens.join(' '));
      return lines.every((line) => line.length <= TERMINAL_COLUMN_COUNT);
    }),
  );
  fc.assert(property, { numRuns: 2000 });
});
