import * as v from 'valibot';

import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import { PRODUCT_IDS, type Entitlement } from '@/types/billing';

import { getValueOr, type RecordFormat } from './storage/recordFormat';
import type { RecordReader, Transaction } from './storage/recordStore';

const ENTITLEMENT_KEY = 'entitlement';

const optionalTimestampSchema = v.nullable(
  v.pipe(v.string(), v.isoTimestamp()),
);

const ENTITLEMENT_FORMAT: RecordFormat<Entitlement> = {
  formatVersion: 1,
  schema: v.object({
    standard: v.boolean(),
    pro: v.boolean(),
    trialEndsAt: optionalTimestampSchema,
    lastCheckedAt: optionalTimestampSchema,
    productIds: v.array(v.picklist(PRODUCT_IDS)),
    willRenew: v.boolean(),
  }),
};

export const readEntitlement = async (
  reader: RecordReader,
): Promise<Entitlement> =>
  getValueOr(
    await reader.read(ENTITLEMENT_FORMAT, ENTITLEMENT_KEY),
    FREE_ENTITLEMENT,
  );

export const writeEntitlement = (
  transaction: Transaction,
  entitlement: Entitlement,
): void => transaction.write(ENTITLEMENT_FORMAT, ENTITLEMENT_KEY, entitlement);
