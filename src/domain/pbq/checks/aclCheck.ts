import { formatAddress, requireAddress } from '../../ipv4/address';
import { compileAcl, evaluateAcl, formatAclRule } from '../../network/acl';
import { aclRuleSchema, type AclRule } from '../../network/network';
import type { Packet } from '../../network/packet';
import { findFieldErrors, getFieldId } from '../fields';
import { createCheckResult, type CheckResult, type Flow, type NamedCheck } from './check';
import type { ConfigReader } from './configReader';

/** Skips incomplete and malformed rules. An empty port matches any port. */
function readRules(reader: ConfigReader): AclRule[] {
  const errors = findFieldErrors(reader.task, reader.values);
  return reader.task.columns.flatMap(({ id }) => {
    const portId = getFieldId(id, 'port');
    const { data: rule } = aclRuleSchema.safeParse({
      action: reader.getText(getFieldId(id, 'action')),
      protocol: reader.getText(getFieldId(id, 'protocol')),
      source: reader.getText(getFieldId(id, 'source')),
      destination: reader.getText(getFieldId(id, 'destination')),
      port: reader.getNumber(portId) ?? undefined,
    });
    return rule && !(portId in errors) ? [rule] : [];
  });
}

function listPackets({ protocol, sources, destinations, ports }: Flow): Packet[] {
  return sources
    .map(requireAddress)
    .flatMap((source) =>
      destinations
        .map(requireAddress)
        .flatMap((destination) =>
          (ports ?? [undefined]).map((port) => ({ protocol, source, destination, port })),
        ),
    );
}

function describeVerdict(
  { protocol, port, source, destination }: Packet,
  isPermitted: boolean,
): string {
  const service = `${protocol.toUpperCase()}${port === undefined ? '' : ` ${port}`}`;
  const outcome = isPermitted ? 'gets through' : 'is blocked';
  return `${service} from \`${formatAddress(source)}\` to \`${formatAddress(destination)}\` ${outcome}.`;
}

export function checkAclFilters(
  { permitted, denied }: NamedCheck<'aclFilters'>,
  reader: ConfigReader,
): CheckResult {
  const rules = readRules(reader);
  const acl = compileAcl({ name: reader.task.id, rules });
  const verdicts = [...permitted, ...denied].flatMap((flow) =>
    listPackets(flow).map((packet) => ({
      packet,
      isPermitExpected: permitted.includes(flow),
      ...evaluateAcl(acl, packet),
    })),
  );
  const matchedIndexes = new Set(verdicts.map(({ ruleIndex }) => ruleIndex));
  const answerLines = rules
    .filter((_, index) => matchedIndexes.has(index))
    .map((rule) => `\`${formatAclRule(rule)}\``);
  if (rules.length > 0 && matchedIndexes.has(null)) answerLines.push('Implicit deny');
  const mismatch = verdicts.find(
    ({ isPermitted, isPermitExpected }) => isPermitted !== isPermitExpected,
  );
  return createCheckResult(
    answerLines,
    mismatch && describeVerdict(mismatch.packet, mismatch.isPermitted),
  );
}
