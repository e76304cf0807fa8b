import { useEffect, useRef } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import type { Draft } from "@/types/forms";

const DRAFT_DEBOUNCE_MS = 300;
const DRAFT_MAX_WAIT_MS = 1_500;

/** Keeps `draft` in storage under `key`. Returns a function that removes it permanently. */
export function useStoredDraft<Values>(key: string, draft: Draft<Values> | undefined): () => void {
  const { appLifecycle } = useServices();
  const { drafts } = useSession();
  const isRemoved = useRef(false);

  const storeDraft = useDebouncedCallback(
    (latestDraft: Draft<Values> | undefined) => drafts.setDraft(key, latestDraft),
    DRAFT_DEBOUNCE_MS,
    { maxWait: DRAFT_MAX_WAIT_MS },
  );
  useEffect(() => {
    if (!isRemoved.current) void storeDraft(draft);
  }, [storeDraft, draft]);
  useEffect(() => appLifecycle.subscribe(() => storeDraft.flush()), [appLifecycle, storeDraft]);
  useEffect(() => () => void storeDraft.flush(), [storeDraft]);

  return () => {
    isRemoved.current = true;
    storeDraft.cancel();
    void drafts.setDraft(key, undefined);
  };
}
