import { createSocketPush } from '../src/services/push';
import type { Services } from '../src/services/Services';
import { createFakeAds } from './ads.fake';
import { createFakeStoreClient } from './billing.fake';
import { exposeControls } from './controls';
import { createFakePush } from './push.fake';

/** The fakes that both development entries and the Jest tests hand in. */
export function createFakeServices(): Pick<Services, 'ads' | 'push' | 'storeClient'> {
  const ads = createFakeAds();
  exposeControls('ads', ads);
  const push = createFakePush(createSocketPush());
  exposeControls('push', push);
  const storeClient = createFakeStoreClient();
  exposeControls('billing', storeClient);
  return { storeClient, push, ads };
}
