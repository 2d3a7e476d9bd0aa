import type { IncomingShare, IncomingShareService, ShareHandler } from '../../src/services/incomingShares';
import { exposeControls } from '../controls';

/** Holds a share across a reload, which stands in for a cold start. */
const LAUNCH_SHARE_KEY = 'launchShare';

const launchShare = sessionStorage.getItem(LAUNCH_SHARE_KEY);
sessionStorage.removeItem(LAUNCH_SHARE_KEY);

/** As on a phone, a share waits until the app listens. */
const pendingShares = launchShare ? [JSON.parse(launchShare) as IncomingShare] : [];
let currentHandler: ShareHandler | null = null;

exposeControls('shares', {
  sendShare: (share: IncomingShare) => (currentHandler ? currentHandler(share) : void pendingShares.push(share)),
  setLaunchShare: (share: IncomingShare) => sessionStorage.setItem(LAUNCH_SHARE_KEY, JSON.stringify(share)),
});

export const previewIncomingShares: IncomingShareService = {
  subscribe(handleShare) {
    currentHandler = handleShare;
    for (const share of pendingShares.splice(0)) void handleShare(share);
    return () => (currentHandler = null);
  },
};
