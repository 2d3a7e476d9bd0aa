export interface ShareSheetService {
  /** Offers a file of the app's to other apps. `uti` is the iOS type identifier that matches `mimeType`. */
  shareFile(file: { uri: string; name: string; mimeType: string; uti: string }): Promise<void>;
}
