import { requireAddress, type Ipv4Address } from '../../ipv4/address';
import {
  containsAddress,
  getSubnet,
  isUsableHost,
  requireCidr,
  type Cidr,
} from '../../ipv4/subnet';
import { formatCount } from '../../text/format';
import { getFieldId } from '../fields';
import { createCheckResult, type CheckResult, type NamedCheck } from './check';
import type { ConfigReader } from './configReader';

const MALFORMED_REASON = 'A value is missing or not valid.';

function overlapsRanges(
  first: Ipv4Address,
  last: Ipv4Address,
  ranges: readonly [string, string][],
): boolean {
  return ranges.some(
    ([start, end]) => first <= requireAddress(end) && last >= requireAddress(start),
  );
}

function overlapsSubnet(cidr: Cidr, other: Cidr | null): boolean {
  return (
    other !== null && (containsAddress(cidr, other.address) || containsAddress(other, cidr.address))
  );
}

function findHostFailure(
  { fieldId, subnet, reservedRanges }: NamedCheck<'freeHost'>,
  reader: ConfigReader,
): string | undefined {
  const address = reader.getAddress(fieldId);
  if (address === null) return MALFORMED_REASON;
  if (!isUsableHost(requireCidr(subnet), address))
    return `That is not a usable host address in \`${subnet}\`.`;
  if (overlapsRanges(address, address, reservedRanges))
    return 'That address is in use or set aside.';
  const isDuplicate = reader.task.parts
    .flatMap(({ checks }) => checks)
    .some(
      (other) =>
        other.name === 'freeHost' &&
        other.fieldId !== fieldId &&
        reader.getAddress(other.fieldId) === address,
    );
  return isDuplicate ? 'Two devices have this address.' : undefined;
}

export function checkFreeHost(check: NamedCheck<'freeHost'>, reader: ConfigReader): CheckResult {
  return createCheckResult(reader.describeFields(check.fieldId), findHostFailure(check, reader));
}

function findSubnetFailure(
  { columnId, block, hostCount }: NamedCheck<'subnetFits'>,
  reader: ConfigReader,
): string | undefined {
  const cidr = reader.getCidr(columnId);
  if (!cidr) return MALFORMED_REASON;
  const subnet = getSubnet(cidr);
  if (subnet.network !== cidr.address)
    return `A /${cidr.prefixLength} can't start at that address.`;
  const isInsideBlock = [subnet.network, subnet.broadcast].every((address) =>
    containsAddress(requireCidr(block), address),
  );
  if (!isInsideBlock) return `That subnet is not inside \`${block}\`.`;
  if (subnet.hostCount < hostCount)
    return `That subnet holds only ${formatCount(subnet.hostCount, 'host')}.`;
  const overlappingColumn = reader.task.columns.find(
    ({ id }) => id !== columnId && overlapsSubnet(cidr, reader.getCidr(id)),
  );
  return overlappingColumn && `That subnet overlaps the one for ${overlappingColumn.label}.`;
}

export function checkSubnetFits(
  check: NamedCheck<'subnetFits'>,
  reader: ConfigReader,
): CheckResult {
  return createCheckResult(
    reader.describeColumn(check.columnId, ['network', 'mask']),
    findSubnetFailure(check, reader),
  );
}

export function checkFirstHost(
  { columnId }: NamedCheck<'firstHost'>,
  reader: ConfigReader,
): CheckResult {
  const cidr = reader.getCidr(columnId);
  const fieldId = getFieldId(columnId, 'gateway');
  return {
    isPassed: cidr !== null && reader.getAddress(fieldId) === getSubnet(cidr).firstHost,
    answerLines: reader.describeFields(fieldId),
  };
}

function findPoolFailure(
  { columnId, subnet, minSize, reservedRanges }: NamedCheck<'addressPool'>,
  reader: ConfigReader,
): string | undefined {
  const first = reader.getAddress(getFieldId(columnId, 'first'));
  const last = reader.getAddress(getFieldId(columnId, 'last'));
  if (first === null || last === null) return MALFORMED_REASON;
  if (first > last) return 'The pool ends before it starts.';
  if (![first, last].every((address) => isUsableHost(requireCidr(subnet), address))) {
    return `The pool goes outside the usable addresses of \`${subnet}\`.`;
  }
  if (overlapsRanges(first, last, reservedRanges))
    return 'The pool includes an address that is in use or set aside.';
  const size = last - first + 1;
  return size < minSize
    ? `The pool has only ${formatCount(size, 'address', 'addresses')}.`
    : undefined;
}

export function checkAddressPool(
  check: NamedCheck<'addressPool'>,
  reader: ConfigReader,
): CheckResult {
  return createCheckResult(
    reader.describeColumn(check.columnId, ['first', 'last']),
    findPoolFailure(check, reader),
  );
}
