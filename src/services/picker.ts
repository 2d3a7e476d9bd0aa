/** A file that another app or the system picker offers. */
export interface ExternalFile {
  uri: string;
  name: string;
}

export interface PickerService {
  /** Resolves to no files when the user cancels. */
  pickPdfs(): Promise<ExternalFile[]>;
}
