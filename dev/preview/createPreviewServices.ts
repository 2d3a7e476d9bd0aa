import { systemClock } from '../../src/services/clock';
import type { Services } from '../../src/services/Services';
import { systemPicker } from '../../src/services/systemPicker';
import { createFakeServices } from '../createFakeServices';
import { getDevApiUrl } from '../devApiUrl';
import { previewAudio } from './audio';
import { EngineFrame } from './EngineFrame';
import { previewFiles } from './files';
import { previewIncomingShares } from './incomingShares';
import { createPreviewSpeech } from './speech';
import { CanvasPdfPage } from './CanvasPdfPage';
import { previewShareSheet } from './shareSheet';
import { previewTokenStore } from './tokens';
import { previewUploader } from './uploads';

export function createPreviewServices(): Services {
  return {
    ...createFakeServices(),
    // Browser tests start their own server and pass its address in the query.
    apiUrl: new URLSearchParams(location.search).get('api') ?? getDevApiUrl(location.hostname),
    audio: previewAudio,
    clock: systemClock,
    EngineView: EngineFrame,
    files: previewFiles,
    incomingShares: previewIncomingShares,
    picker: systemPicker,
    speech: createPreviewSpeech(),
    PdfPageView: CanvasPdfPage,
    shareSheet: previewShareSheet,
    tokens: previewTokenStore,
    uploader: previewUploader,
  };
}
