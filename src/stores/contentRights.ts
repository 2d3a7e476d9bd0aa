import { timestampSchema } from '../domain/records';
import { getServices } from '../services/Services';
import { createLocalValue } from './storage/createLocalValue';

/** When the user last confirmed the right to import a page. It is a record only: every import asks again. */
export const rightsAckAt = createLocalValue('rightsAckAt', timestampSchema.nullable(), null);

export function acknowledgeRights(): Promise<void> {
  return rightsAckAt.set(getServices().clock.getTime());
}
