// Every timestamp is the output of `Date.prototype.toISOString`, so timestamps compare as strings.

export type CaptureMethod = "typed" | "pasted" | "camera" | "photo";

export interface Quote {
  id: string;
  text: string;
  author?: string;
  source?: string;
  /** A page or position in the source. */
  sourceLocation?: string;
  isFavorite: boolean;
  tagIds: string[];
  captureMethod: CaptureMethod;
  createdAt: string;
  updatedAt: string;
  lastRevisitedAt?: string;
  revisitCount: number;
  /** One id per known version of `text`. The last id belongs to the current text. */
  editIds: string[];
  deletedAt?: string;
}

export interface Tag {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  deletedAt?: string;
}

export interface Reflection {
  id: string;
  quoteId: string;
  body: string;
  /** The local day, as YYYY-MM-DD. */
  entryDate: string;
  origin: "user" | "migratedNote" | "syncConflict";
  createdAt: string;
  updatedAt: string;
  /** One id per known version of `body`. The last id belongs to the current body. */
  editIds: string[];
  deletedAt?: string;
}

export interface AIInterpretation {
  id: string;
  quoteId: string;
  kind: "themes" | "summary";
  content: string;
  themes?: string[];
  createdAt: string;
  sourceUpdatedAt: string;
  deletedAt?: string;
}

export interface RecordDataByType {
  quote: Quote;
  tag: Tag;
  reflection: Reflection;
  interpretation: AIInterpretation;
}

export type RecordType = keyof RecordDataByType;

/** The unit of storage, merge and sync. */
export type JournalRecord<Type extends RecordType = RecordType> = {
  [Key in Type]: { type: Key; data: RecordDataByType[Key] };
}[Type];

export interface SyncState {
  /** True while the cloud has not acknowledged this version of the record. */
  isDirty: boolean;
  /** The cloud store's opaque version of the record that this device saw last. */
  cloudVersion?: string;
}

export type StoredRecord<Type extends RecordType = RecordType> = JournalRecord<Type> & SyncState;

/** Live tags whose names are equal ignoring case. The app treats them as one tag. */
export interface TagGroup {
  /** The case-folded name. */
  key: string;
  name: string;
  tagIds: string[];
}
