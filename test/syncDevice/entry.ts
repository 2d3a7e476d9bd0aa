// The part of the app that `createDevice` bundles and runs once for each device.
export { createSocketPush } from '../../src/services/push';
export { installServices } from '../../src/services/Services';
export { deleteAccount, getAccount, registerAccount, signIn, signOut } from '../../src/stores/account';
export { addPdf } from '../../src/stores/addPdf';
export { bookmarks, highlights } from '../../src/stores/annotations';
export { deleteDocument } from '../../src/stores/deleteDocument';
export { ensureDeviceId } from '../../src/stores/device';
export { documents, markDocumentOpened, renameDocument } from '../../src/stores/documents';
export { progressRecords, savePagePosition } from '../../src/stores/progress';
export { getSetting, onboardingTheme, settingRecords } from '../../src/stores/settings';
export { loadStorage } from '../../src/stores/storage/snapshot';
export { downloadDocuments } from '../../src/stores/sync/downloads';
export { startSyncEngine } from '../../src/stores/sync/engine';
export { syncFiles } from '../../src/stores/sync/fileSync';
export { turnOnSync } from '../../src/stores/sync/optIn';
export { createSyncQueue } from '../../src/stores/sync/queue';
export { createReplication } from '../../src/stores/sync/replicate';
export { isSyncOn, syncState, updateSyncState, useSyncActivity } from '../../src/stores/sync/syncState';
