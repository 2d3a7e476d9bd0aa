import { documentVisits, documents } from '../../src/stores/documents';
import { extractionOutcomes } from '../../src/stores/extraction';
import { navigation } from '../../src/stores/navigation';
import { progressRecords } from '../../src/stores/progress';
import { loadReadingText } from '../../src/stores/readingTexts';
import { setSetting } from '../../src/stores/settings';
import { exposeControls } from '../controls';
import { addSampleArticle } from '../sampleLibrary';

export const appControls = {
  addSampleArticle,
  documents,
  documentVisits,
  extractionOutcomes,
  loadReadingText,
  navigation,
  progressRecords,
  setSetting,
};

exposeControls('app', appControls);
