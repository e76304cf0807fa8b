import type { CaptureMethod } from "./records";

/** The editable fields of a quote. An optional field that is not set is an empty string. */
export interface QuoteFields {
  text: string;
  author: string;
  source: string;
  sourceLocation: string;
  tagNames: string[];
  isFavorite: boolean;
}

export interface NewQuoteFields extends QuoteFields {
  /** Becomes the first reflection, unless it is empty. */
  note: string;
  captureMethod: CaptureMethod;
}

export interface QuoteFormValues extends NewQuoteFields {
  /** Text in the tag input that is not a chip yet. */
  pendingTagName: string;
}

export interface ReflectionFields {
  body: string;
  entryDate: string;
}

/** The unsaved state of an editor. */
export interface Draft<Values> {
  values: Values;
  /** The values with which the editor first opened. Changes are measured against them. */
  baseValues: Values;
}

/** Text from the clipboard, a scan or another app. */
export interface CapturedQuote {
  text: string;
  author?: string;
  source?: string;
  sourceLocation?: string;
  captureMethod: CaptureMethod;
}
