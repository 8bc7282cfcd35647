import fc from 'fast-check';
import { requirePbqTask } from '../../../../testing/pbqTasks';
import type { FieldValues } from '../fields';
import { scorePbq } from '../scorePbq';

/** Scores the reference solution with `changes` applied. */
function findFailedParts(taskId: string, changes: FieldValues) {
  const task = requirePbqTask('config', taskId);
  return scorePbq(task, { kind: 'config', values: { ...task.solution, ...changes } }).parts.filter(
    ({ isCorrect }) => !isCorrect,
  );
}

function findFailedLabels(taskId: string, changes: FieldValues): string[] {
  return findFailedParts(taskId, changes).map(({ label }) => label);
}

describe('host addressing', () => {
  const taskId = 'config-address-new-office';

  test('an address passes exactly when it is a free host of the subnet', () => {
    fc.assert(
      fc.property(fc.nat(255), (octet) => {
        expect(findFailedLabels(taskId, { 'PC1:ip': `10.4.10.${octet}` })).toEqual(
          octet >= 2 && octet <= 62 ? [] : ['PC1 address'],
        );
      }),
      { examples: [[0], [1], [2], [62], [63]] },
    );
  });

  test.each(['/26', '26', ' 255.255.255.192 ', '255,255,255,192'])('mask "%s" passes', (mask) => {
    expect(findFailedLabels(taskId, { 'PC1:mask': mask })).toEqual([]);
  });

  test('two hosts with one address both fail', () => {
    expect(findFailedLabels('config-address-across-octet', { 'SRV2:ip': '172.20.15.010' })).toEqual(
      ['SRV1 address', 'SRV2 address'],
    );
  });
});

describe('VLSM', () => {
  const taskId = 'config-divide-24-four-ways';

  test('every plan that halves the remaining block for each subnet passes', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { minLength: 4, maxLength: 4 }), (takesUpperHalf) => {
        const changes: FieldValues = {};
        let freeOffset = 0;
        ['Sales', 'Support', 'Lab', 'Admin'].forEach((columnId, index) => {
          const size = 128 / 2 ** index;
          changes[`${columnId}:network`] =
            `192.168.50.${freeOffset + (takesUpperHalf[index] ? size : 0)}`;
          if (!takesUpperHalf[index]) freeOffset += size;
        });
        expect(findFailedLabels(taskId, changes)).toEqual([]);
      }),
    );
  });

  test.each([
    ['192.168.50.232', '/28', "A /28 can't start at that address."],
    ['192.168.51.0', '/28', 'That subnet is not inside `192.168.50.0/24`.'],
    ['192.168.50.224', '/29', 'That subnet holds only 6 hosts.'],
    ['192.168.50.208', '/28', 'That subnet overlaps the one for Lab.'],
  ])('%s%s fails with "%s"', (network, mask, expected) => {
    expect(
      findFailedParts(taskId, { 'Admin:network': network, 'Admin:mask': mask }).at(-1)
        ?.failureReason,
    ).toBe(expected);
  });

  test('a gateway is graded against the entered subnet', () => {
    const changes = { 'Data:network': '10.50.4.240' };
    expect(findFailedLabels('config-carve-up-vpc', changes)).toEqual(['Gateways']);
    expect(
      findFailedLabels('config-carve-up-vpc', { ...changes, 'Data:gateway': '10.50.4.241' }),
    ).toEqual([]);
  });
});

describe('channels', () => {
  test('a plan passes exactly when it is a permutation of 1, 6 and 11', () => {
    const channel = fc.constantFrom('1', '3', '6', '11');
    fc.assert(
      fc.property(
        fc.record({ 'AP1:channel': channel, 'AP2:channel': channel, 'AP3:channel': channel }),
        (changes) => {
          const isPermutation = ['1', '6', '11'].every((value) =>
            Object.values<string>(changes).includes(value),
          );
          expect(findFailedLabels('config-set-up-three-access-points', changes).length === 0).toBe(
            isPermutation,
          );
        },
      ),
    );
  });
});

describe('DHCP pools', () => {
  test.each([
    [30, 119, true],
    [30, 118, false],
    [19, 126, false],
    [20, 127, false],
    [126, 20, false],
  ])('a pool from .%i to .%i passes: %s', (first, last, isPassed) => {
    const changes = { 'scope:first': `192.168.8.${first}`, 'scope:last': `192.168.8.${last}` };
    expect(findFailedLabels('config-create-office-scope', changes)).toEqual(
      isPassed ? [] : ['Address pool'],
    );
  });
});

describe('static routes', () => {
  const taskId = 'config-route-across-three-routers';

  test('default and summary routes pass', () => {
    expect(
      findFailedLabels(taskId, {
        'r1:network': '0.0.0.0',
        'r1:mask': '0.0.0.0',
        'r3:network': '172.16.0.0',
        'r3:mask': '/16',
      }),
    ).toEqual([]);
  });

  test.each<[string, FieldValues]>([
    ['covers half of the subnet', { 'r1:mask': '/27' }],
    ['has host bits set', { 'r1:network': '172.16.3.65' }],
    ['has its own router as next hop', { 'r1:nextHop': '10.0.0.1' }],
    ['has a next hop that is not connected', { 'r1:nextHop': '10.0.0.6' }],
  ])('a route that %s fails', (_, changes) => {
    expect(findFailedLabels(taskId, changes)).toEqual(['Shop traffic reaches Depot']);
  });

  test('a routing loop is named in the failure reason', () => {
    expect(findFailedParts(taskId, { 'r2a:nextHop': '10.0.0.1' })[0]?.failureReason).toMatch(
      /loops/,
    );
  });

  test('a backup route with an equal distance shares traffic with the primary', () => {
    expect(findFailedParts('config-add-floating-route', { 'backup:distance': '1' })).toMatchObject([
      { label: 'Traffic normally uses Fiber', failureReason: expect.stringMatching(/share/) },
      { label: 'Backup distance' },
    ]);
  });

  test('a backup route with distance 255 is not installed', () => {
    expect(findFailedLabels('config-add-floating-route', { 'backup:distance': '255' })).toEqual([
      'Traffic fails over to LTE',
      'Backup distance',
    ]);
  });

  test('a backup route with a longer prefix takes traffic from the primary', () => {
    expect(findFailedLabels('config-add-floating-route', { 'primary:mask': '/16' })).toEqual([
      'Traffic normally uses Fiber',
    ]);
  });
});

describe('ACLs', () => {
  const permitDns = 'permit udp any 10.1.0.53/32 53';
  const denyInternal = 'deny ip any 10.0.0.0/8';
  const denySmtp = 'deny tcp any any 25';
  const permitAll = 'permit ip any any';

  function findFailedAclLabels(...rules: string[]): string[] {
    const entries = [0, 1, 2, 3].flatMap((ruleIndex) =>
      ['action', 'protocol', 'source', 'destination', 'port'].map((rowId, index) => [
        `rule${ruleIndex + 1}:${rowId}`,
        rules[ruleIndex]?.split(' ')[index] ?? '',
      ]),
    );
    return findFailedLabels('config-fence-in-guests', Object.fromEntries(entries));
  }

  test('equivalent rules in another order pass', () => {
    expect(findFailedAclLabels(denySmtp, permitDns, denyInternal, permitAll)).toEqual([]);
  });

  test('a shadowed rule fails only its own part', () => {
    expect(findFailedAclLabels(denyInternal, permitDns, denySmtp, permitAll)).toEqual([
      'NS1 answers DNS and nothing else',
    ]);
  });

  test.each([permitAll, 'deny ip any any'])(
    '"%s" alone earns no part that restricts traffic',
    (rule) => {
      expect(findFailedAclLabels(rule).slice(0, 3)).toEqual([
        'NS1 answers DNS and nothing else',
        'Guests browse, but not internally',
        'Outbound TCP works, except SMTP',
      ]);
    },
  );

  test('a rule with protocol ip and a port is ignored', () => {
    expect(findFailedAclLabels(permitDns, denyInternal, 'deny ip any any 25', permitAll)).toEqual([
      'Outbound TCP works, except SMTP',
    ]);
  });
});
