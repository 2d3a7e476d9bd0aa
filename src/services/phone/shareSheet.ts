import { shareAsync } from 'expo-sharing';
import type { ShareSheetService } from '../shareSheet';

export const phoneShareSheet: ShareSheetService = {
  shareFile: ({ uri, name, mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti, dialogTitle: name }),
};
