import { formatAddress, INVALID_ADDRESS_MESSAGE, parseAddress } from '../ipv4/address';
import { getBoundaryOctet } from '../ipv4/blocks';
import { formatShortRange, parseAddressRange } from '../ipv4/range';
import { getSubnet, hasBroadcastAddress, type Cidr } from '../ipv4/subnet';
import { formatInteger } from '../text/format';
import { isBlank, parseWholeNumber } from '../text/typedInput';
import {
  describeBroadcastMistake,
  describeHostCountMistake,
  describeNetworkMistake,
  describeRangeMistake,
} from './subnetMistakes';

export const SUBNET_FIELD_NAMES = ['network', 'broadcast', 'usableRange', 'hostCount'] as const;

export type SubnetFieldName = (typeof SUBNET_FIELD_NAMES)[number];
export type SubnetAnswer = Record<SubnetFieldName, string>;

type FieldGrade =
  | { status: 'correct' }
  | { status: 'malformed'; message: string }
  | { status: 'incorrect'; expected: string; message: string };

const CORRECT: FieldGrade = { status: 'correct' };
const MALFORMED_ADDRESS: FieldGrade = { status: 'malformed', message: INVALID_ADDRESS_MESSAGE };

function gradeNetwork(cidr: Cidr, text: string): FieldGrade {
  const { network } = getSubnet(cidr);
  const answer = parseAddress(text);
  if (answer === null) return MALFORMED_ADDRESS;
  if (answer === network) return CORRECT;
  return {
    status: 'incorrect',
    expected: formatAddress(network),
    message: describeNetworkMistake(cidr, answer),
  };
}

function gradeBroadcast(cidr: Cidr, text: string): FieldGrade {
  if (!hasBroadcastAddress(cidr.prefixLength) && isBlank(text)) return CORRECT;
  const { broadcast } = getSubnet(cidr);
  const answer = parseAddress(text);
  if (answer === null) return MALFORMED_ADDRESS;
  if (answer === broadcast) return CORRECT;
  return {
    status: 'incorrect',
    expected: formatAddress(broadcast),
    message: describeBroadcastMistake(cidr, answer),
  };
}

function gradeUsableRange(cidr: Cidr, text: string): FieldGrade {
  const { firstHost: first, lastHost: last } = getSubnet(cidr);
  const answer = parseAddressRange(text, cidr.address);
  if (answer === null || (answer.first === answer.last && first !== last)) {
    return { status: 'malformed', message: 'Enter two valid addresses, as first–last' };
  }
  if (answer.first === first && answer.last === last) return CORRECT;
  return {
    status: 'incorrect',
    expected: formatShortRange({ first, last }, getBoundaryOctet(cidr).index),
    message: describeRangeMistake(cidr, answer),
  };
}

function gradeHostCount(cidr: Cidr, text: string): FieldGrade {
  const { hostCount } = getSubnet(cidr);
  const answer = parseWholeNumber(text);
  if (answer === null) return { status: 'malformed', message: 'Enter a whole number' };
  if (answer === hostCount) return CORRECT;
  return {
    status: 'incorrect',
    expected: formatInteger(hostCount),
    message: describeHostCountMistake(cidr, answer),
  };
}

const GRADERS = {
  network: gradeNetwork,
  broadcast: gradeBroadcast,
  usableRange: gradeUsableRange,
  hostCount: gradeHostCount,
};

export function gradeSubnetField(cidr: Cidr, name: SubnetFieldName, text: string): FieldGrade {
  return GRADERS[name](cidr, text);
}
