import { getServices } from '../../services/Services';
import { reportError } from '../../stores/toasts';
import { handleShare } from './handleShare';
import { removeStaleUnlistedDocuments } from './unlistedDocuments';

/** Receives links and PDFs from other apps, once navigation is ready. Returns the function that stops it. */
export function receiveShares(): () => void {
  // The clean-up ends first, so that it cannot remove the PDF that is being opened again.
  const cleanUp = removeStaleUnlistedDocuments().catch(reportError);
  return getServices().incomingShares.subscribe((share) => cleanUp.then(() => handleShare(share)));
}
