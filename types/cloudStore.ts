export type CloudUnavailableReason =
  | "offline"
  /** Nobody is signed in to iCloud, or iCloud is off for this app. */
  | "noAccount"
  /** Parental controls or device management deny access to iCloud. */
  | "restricted"
  /** The user has not chosen a sync directory. */
  | "noDirectory"
  /** The chosen directory was removed, or its permission was revoked. */
  | "directoryInaccessible"
  /** A timeout, a busy server or another failure that a later attempt may not meet. */
  | "temporary";

/** `accountId` identifies the destination: the iCloud user or the directory. */
export type CloudStatus =
  { isAvailable: true; accountId: string } | { isAvailable: false; reason: CloudUnavailableReason };

export interface CloudRecord {
  key: string;
  payload: string;
  /** Changes with each write of `key`. Must be short: the device stores it with every record. */
  version: string;
}

export interface OutgoingRecord {
  key: string;
  payload: string;
  /** The last `version` of `key` that the sender has merged. */
  baseVersion?: string;
}

export interface CloudPage {
  /** May repeat a key, and may include this device's own writes. */
  records: CloudRecord[];
  cursor: string;
  hasMore: boolean;
}

export type PushResult =
  | { outcome: "saved"; version: string }
  | { outcome: "conflict"; cloudRecord: CloudRecord }
  | { outcome: "failed" };

/** The user's private cloud storage. Methods reject with `CloudStoreError`. */
export interface CloudStore {
  /** True when a pull can return versions that a later write has superseded. */
  readonly keepsOlderVersions?: boolean;
  getStatus(): Promise<CloudStatus>;
  /** Returns the records written after `cursor`. Without `cursor`, starts from the first record. */
  pullRecords(cursor?: string): Promise<CloudPage>;
  /**
   * Returns one result per record, in order. Never discards a version that the sender has not
   * merged: the store either reports a conflict or keeps both versions.
   */
  pushRecords(records: OutgoingRecord[]): Promise<PushResult[]>;
  /** Like `pushRecords`, for deletion markers. Also erases the versions that they supersede. */
  purgeRecords(markers: OutgoingRecord[]): Promise<PushResult[]>;
}

/** Opens the system's directory picker. Resolves to false when the user cancels. */
export type ChooseDirectory = () => Promise<boolean>;

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Calls `listener` after each network change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
