import { requireOptionalNativeModule } from 'expo';
import type { StoreClient } from '../storeClient';

/** Null in a build that leaves `modules/store-billing` out. */
export const phoneStoreClient = requireOptionalNativeModule<StoreClient>('StoreBilling');
