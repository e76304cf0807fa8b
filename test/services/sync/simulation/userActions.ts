import { isRestorable } from "@/services/journal/deletionMarker";
import type { Journal } from "@/services/journal/journal";
import {
  deleteQuotes,
  deleteReflection,
  eraseTombstones,
  restoreTombstones,
} from "@/services/journal/operations/deletion";
import {
  addQuote,
  getQuoteFields,
  setFavorite,
  updateQuote,
} from "@/services/journal/operations/quotes";
import { addReflection, updateReflection } from "@/services/journal/operations/reflections";
import { addTagToQuotes, deleteTag } from "@/services/journal/operations/tags";
import { recordRevisit } from "@/services/revisit/recordRevisit";
import { createQuoteFields } from "@/test/factories";
import type { QuoteFields } from "@/types/forms";
import type { Quote, Reflection } from "@/types/records";

/** Tracks which texts must survive. Every text is unique. */
export class TextLedger {
  private textCount = 0;
  private readonly savedTexts: string[] = [];
  private readonly discardedTexts = new Set<string>();

  /** Passes a new text to `saveText`. The text counts only once the save has succeeded. */
  async saveNewText(saveText: (text: string) => Promise<unknown>) {
    const text = `Text ${++this.textCount}`;
    await saveText(text);
    this.savedTexts.push(text);
  }

  /** Records that the user saw `text`, and replaced or deleted it. */
  discardText(text: string) {
    this.discardedTexts.add(text);
  }

  listRequiredTexts() {
    return this.savedTexts.filter((text) => !this.discardedTexts.has(text));
  }
}

export interface OpenEditor {
  quoteId: string;
  baseValues: QuoteFields;
}

interface ActionContext {
  journal: Journal;
  ledger: TextLedger;
  openEditors: OpenEditor[];
  selectTarget<Item>(candidates: readonly Item[]): Item | undefined;
}

type Action<Target> = (context: ActionContext, target: Target) => Promise<unknown>;

function createQuoteAction(action: Action<Quote>) {
  return async (context: ActionContext) => {
    const quote = context.selectTarget(sortById(context.journal.records.listLiveQuotes()));
    if (quote) await action(context, quote);
  };
}

function createReflectionAction(action: Action<Reflection>) {
  return async (context: ActionContext) => {
    const reflections = context.journal.records.listStored("reflection").map(({ data }) => data);
    const liveReflections = reflections.filter(({ deletedAt }) => !deletedAt);
    const reflection = context.selectTarget(sortById(liveReflections));
    if (reflection) await action(context, reflection);
  };
}

// With one order on every device, the devices often select the same record.
function sortById<Data extends { id: string }>(dataList: Data[]) {
  return dataList.sort((left, right) => (left.id < right.id ? -1 : 1));
}

function selectTombstone({ journal: { records }, selectTarget }: ActionContext) {
  const candidates = [...records.listStored("quote"), ...records.listStored("reflection")];
  return selectTarget(candidates.filter(({ data }) => isRestorable(data)));
}

function saveEditor({ journal, ledger }: ActionContext, { quoteId, baseValues }: OpenEditor) {
  ledger.discardText(baseValues.text);
  return ledger.saveNewText((text) =>
    updateQuote(journal, quoteId, { baseValues, values: { ...baseValues, text } }),
  );
}

function openEditor({ journal }: ActionContext, quote: Quote): OpenEditor {
  return { quoteId: quote.id, baseValues: getQuoteFields(journal.records, quote) };
}

export const USER_ACTIONS = {
  addQuote: ({ journal, ledger }) =>
    ledger.saveNewText((text) => addQuote(journal, createQuoteFields({ text }))),
  editQuote: createQuoteAction((context, quote) => saveEditor(context, openEditor(context, quote))),
  openEditor: createQuoteAction(async (context, quote) =>
    context.openEditors.push(openEditor(context, quote)),
  ),
  async saveOpenEditor(context) {
    const editor = context.openEditors.pop();
    if (editor) await saveEditor(context, editor);
  },
  toggleFavorite: createQuoteAction(({ journal }, { id, isFavorite }) =>
    setFavorite(journal, [id], !isFavorite),
  ),
  revisitQuote: createQuoteAction(({ journal }, { id }) => recordRevisit(journal, id)),
  toggleTag: createQuoteAction(({ journal }, { id }) =>
    journal.records.getTagGroup("craft")
      ? deleteTag(journal, "craft")
      : addTagToQuotes(journal, [id], "craft"),
  ),
  deleteQuote: createQuoteAction(({ journal, ledger }, { id, text }) => {
    ledger.discardText(text);
    for (const { body } of journal.records.getReflections(id)) ledger.discardText(body);
    return deleteQuotes(journal, [id]);
  }),
  addReflection: createQuoteAction(({ journal, ledger }, { id }) =>
    ledger.saveNewText((body) => addReflection(journal, id, { body, entryDate: "2027-01-09" })),
  ),
  editReflection: createReflectionAction(({ journal, ledger }, baseValues) => {
    ledger.discardText(baseValues.body);
    return ledger.saveNewText((body) =>
      updateReflection(journal, baseValues.id, { baseValues, values: { ...baseValues, body } }),
    );
  }),
  deleteReflection: createReflectionAction(({ journal, ledger }, { id, body }) => {
    ledger.discardText(body);
    return deleteReflection(journal, id);
  }),
  async restoreTombstone(context) {
    const tombstone = selectTombstone(context);
    if (tombstone) await restoreTombstones(context.journal, [tombstone]);
  },
  async eraseTombstone(context) {
    const tombstone = selectTombstone(context);
    if (tombstone) await eraseTombstones(context.journal, [tombstone]);
  },
} satisfies Record<string, (context: ActionContext) => Promise<unknown>>;

export type UserActionName = keyof typeof USER_ACTIONS;
