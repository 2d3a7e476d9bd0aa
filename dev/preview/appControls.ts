import { documentVisits, documents } from '../../src/stores/documents';
import { extractionOutcomes } from '../../src/stores/extraction';
import { navigation } from '../../src/stores/navigation';
import { progressRecords } from '../../src/stores/progress';
import { loadReadingText } from '../../src/stores/readingTexts';
import { setSetting } from '../../src/stores/settings';
import { dismissToast } from '../../src/stores/toasts';
import { exposeControls } from '../controls';
import { addSampleArticle } from '../sampleLibrary';

export const appControls = {
  addSampleArticle,
  dismissToast,
  documents,
  documentVisits,
  extractionOutcomes,
  loadReadingText,
  navigation,
  progressRecords,
  setSetting,
};

exposeControls('app', appControls);
