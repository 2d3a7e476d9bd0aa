import type { IncomingShare, IncomingShareService, ShareHandler } from '../../src/services/incomingShares';
import { exposeControls } from '../controls';

/** Holds a share across a reload, which stands in for a cold start. */
const LAUNCH_SHARE_KEY = 'launchShare';

let currentHandler: ShareHandler | null = null;

exposeControls('shares', {
  sendShare: (share: IncomingShare) => currentHandler?.(share),
  setLaunchShare: (share: IncomingShare) => sessionStorage.setItem(LAUNCH_SHARE_KEY, JSON.stringify(share)),
});

export const previewIncomingShares: IncomingShareService = {
  subscribe(handleShare) {
    currentHandler = handleShare;
    const launchShare = sessionStorage.getItem(LAUNCH_SHARE_KEY);
    sessionStorage.removeItem(LAUNCH_SHARE_KEY);
    if (launchShare) void handleShare(JSON.parse(launchShare) as IncomingShare);
    return () => (currentHandler = null);
  },
};
