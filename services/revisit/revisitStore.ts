import { createStore, type StoreApi } from "zustand/vanilla";
import type { Journal } from "@/services/journal/journal";
import type { SimilarQuotes } from "@/services/similarity/similarQuotes";
import type { Quote } from "@/types/records";
import type { RevisitMode } from "@/types/settings";
import { createWeightedPicker, pickRandomQuote } from "./pickQuote";

interface RevisitState {
  mode: RevisitMode;
  /** The quote on Today. Undefined only when the journal has no live quote. */
  currentId: string | undefined;
  /** Stacks of the quotes that Previous and Next return to; the last id is the nearest. */
  backIds: string[];
  forwardIds: string[];
}

export interface RevisitStore extends Omit<StoreApi<RevisitState>, "setState"> {
  setMode(mode: RevisitMode): void;
  showNext(): Promise<void>;
  showPrevious(): void;
}

interface RevisitOptions {
  journal: Journal;
  similarQuotes: Pick<SimilarQuotes, "findMostSimilarId">;
  initialMode: RevisitMode;
  getNow(): Date;
  getRandom(): number;
}

/** Holds the quote on Today and its history. Picking a quote never records a revisit. */
export function createRevisitStore(options: RevisitOptions): RevisitStore {
  const { journal, similarQuotes, initialMode, getNow, getRandom } = options;
  const { records } = journal;
  const chainIds = new Set<string>();

  function pickId(mode: RevisitMode, quotes: Quote[]): string | undefined {
    if (mode === "random") return pickRandomQuote(quotes, getRandom())?.id;
    return createWeightedPicker(quotes, getNow())(getRandom())?.id;
  }

  function pickIdExcept(mode: RevisitMode, excludedIds: ReadonlySet<string>): string | undefined {
    const quotes = records.listLiveQuotes().filter(({ id }) => !excludedIds.has(id));
    return pickId(mode, quotes);
  }

  async function pickChainId(currentId: string): Promise<string | undefined> {
    chainIds.add(currentId);
    if (chainIds.size >= records.countLiveQuotes()) {
      chainIds.clear();
      chainIds.add(currentId);
    }
    const similarId = await similarQuotes.findMostSimilarId(currentId, chainIds);
    return similarId ?? pickIdExcept("weighted", chainIds);
  }

  const { setState, ...store } = createStore<RevisitState>(() => ({
    mode: initialMode,
    currentId: pickId(initialMode, records.listLiveQuotes()),
    backIds: [],
    forwardIds: [],
  }));

  const isLive = (id: string): boolean => records.getLiveQuote(id) !== undefined;

  journal.changeStore.subscribe(() => {
    const { mode, currentId, backIds, forwardIds } = store.getState();
    for (const id of chainIds) if (!isLive(id)) chainIds.delete(id);
    const shownId =
      currentId && isLive(currentId) ? currentId : pickId(mode, records.listLiveQuotes());
    setState({
      currentId: shownId,
      backIds: removeRepeatedIds(backIds.filter(isLive), shownId),
      forwardIds: removeRepeatedIds(forwardIds.filter(isLive), shownId),
    });
  });

  return {
    ...store,
    setMode(mode) {
      if (mode === store.getState().mode) return;
      chainIds.clear();
      setState({ mode, forwardIds: [] });
    },
    async showNext() {
      const { mode, currentId, forwardIds } = store.getState();
      if (!currentId) return;
      const nextId =
        forwardIds.at(-1) ??
        (mode === "chain"
          ? await pickChainId(currentId)
          : pickIdExcept(mode, new Set([currentId])));
      // The card or the journal can change while the chain ranks quotes.
      if (!nextId || !isLive(nextId) || store.getState().currentId !== currentId) return;
      setState((state) => ({
        currentId: nextId,
        backIds: [...state.backIds, currentId],
        forwardIds: state.forwardIds.slice(0, -1),
      }));
    },
    showPrevious() {
      const { currentId, backIds, forwardIds } = store.getState();
      if (!currentId || backIds.length === 0) return;
      setState({
        currentId: backIds.at(-1),
        backIds: backIds.slice(0, -1),
        forwardIds: [...forwardIds, currentId],
      });
    },
  };
}

/** Returns the history stack without the ids that would show one quote twice in a row. */
function removeRepeatedIds(stack: string[], currentId: string | undefined): string[] {
  return stack.filter((id, index) => id !== (stack[index + 1] ?? currentId));
}
