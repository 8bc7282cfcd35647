import { z } from 'zod';
import type { DnsRecord } from '../../network/network';
import { acceptValue, addressField, parseFields, type FormResult } from './fields';

const fieldsSchema = z.object({ address: addressField });

export function parseDnsRecordForm(
  values: { address: string },
  current: DnsRecord,
): FormResult<DnsRecord> {
  return parseFields(fieldsSchema, values, ({ address }) => acceptValue({ ...current, address }));
}
