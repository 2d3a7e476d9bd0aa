import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { PickerService } from './picker';

export const systemPicker: PickerService = {
  async pickPdfs() {
    const { assets } = await getDocumentAsync({
      type: 'application/pdf',
      multiple: true,
      base64: false,
      // Android's content URIs are readable in place. On iOS only the cached copy is inside the app's readable paths.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
