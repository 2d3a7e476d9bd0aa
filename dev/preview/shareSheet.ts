import type { ShareSheetService } from '../../src/services/shareSheet';

/** The browser downloads the file. */
export const previewShareSheet: ShareSheetService = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
