import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { PickerService } from './picker';

export const systemPicker: PickerService = {
  async pickPdfs() {
    const { assets } = await getDocumentAsync({
      type: 'application/pdf',
      multiple: true,
      base64: false,
      // Android's content URIs are readable in place. iOS can remove its own copy before a long batch reaches it.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
