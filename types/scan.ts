/** In pixels. */
export interface ImageSize {
  width: number;
  height: number;
}

export interface PreparedImage extends ImageSize {
  uri: string;
}

export interface ScanImages {
  /** Opens the system's photo picker. Returns the URI of a temporary copy, or undefined on cancel. */
  pickImage(): Promise<string | undefined>;
  /** Returns a new temporary copy, upright and sized for recognition. Rejects if `uri` is unreadable. */
  prepareImage(uri: string): Promise<PreparedImage>;
  /** Deletes `uri` if it is one of the app's temporary copies. Never rejects. */
  deleteImage(uri: string): Promise<void>;
}

export interface CameraPermission {
  isGranted(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Returns true when access is granted. */
  requestAccess(): Promise<boolean>;
}

/** An image's `uri` is handled like a result of `ScanImages.pickImage`. */
export type IncomingShare = { type: "text"; text: string } | { type: "image"; uri: string };

export interface IncomingShares {
  /** Returns the pending share once, or undefined. Rejects if a shared image is unreadable. */
  takeShare(): Promise<IncomingShare | undefined>;
  /** Calls `listener` whenever a share may have arrived. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
