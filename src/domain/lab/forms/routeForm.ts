import { z } from 'zod';
import { formatAddress } from '../../ipv4/address';
import { getSubnet, requireCidr } from '../../ipv4/subnet';
import type { StaticRoute } from '../../network/network';
import {
  acceptValue,
  addressField,
  formatAddressAndMask,
  maskField,
  parseFields,
  rejectField,
  type FormResult,
} from './fields';

const fieldsSchema = z.object({
  destination: addressField,
  mask: maskField,
  nextHop: addressField,
});

export type RouteFormValues = z.input<typeof fieldsSchema>;

/** Without `route`, returns the blank form for a new one. */
export function formatRouteForm(route?: StaticRoute): RouteFormValues {
  const { address, mask } = formatAddressAndMask(route?.destination);
  return { destination: address, mask, nextHop: route?.nextHop ?? '' };
}

export function parseRouteForm(values: RouteFormValues): FormResult<StaticRoute> {
  return parseFields(fieldsSchema, values, ({ destination, mask, nextHop }) => {
    const cidr = `${destination}/${mask}`;
    const network = formatAddress(getSubnet(requireCidr(cidr)).network);
    return network === destination
      ? acceptValue({ destination: cidr, nextHop })
      : rejectField('destination', `With this mask, the network address is ${network}`);
  });
}
