export interface PickedFile {
  name: string;
  bytes: number;
  text(): Promise<string>;
}

export interface FileService {
  /** Opens the file picker. Undefined if no file was chosen. */
  pick(): Promise<PickedFile | undefined>;
  /** Offers a file through the share sheet, or as a download. */
  share(name: string, mimeType: string, text: string): Promise<void>;
}
