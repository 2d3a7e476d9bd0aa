import type { Services } from '../src/services/Services';
import { createFakeAds } from './ads.fake';
import { exposeControls } from './controls';

/** The fakes that both development entries and the Jest tests hand in. */
export function createFakeServices(): Pick<Services, 'ads'> {
  const ads = createFakeAds();
  exposeControls('ads', ads);
  return { ads };
}
