import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { useOpenLibrary } from "@/hooks/navigation/useOpenLibrary";
import type { LabeledAction } from "@/types/controls";

export function MissingQuoteState({ restoreAction }: { restoreAction?: LabeledAction }): ReactNode {
  const openLibrary = useOpenLibrary();
  const libraryAction = { label: "Open Library", onPress: () => openLibrary({}) };
  return (
    <EmptyState
      icon="bookmark-off-outline"
      title="This quote isn’t here"
      message={
        restoreAction
          ? "It was deleted recently, so you can still bring it back."
          : "It was deleted, or hasn’t reached this device yet."
      }
      action={restoreAction ?? libraryAction}
      secondaryAction={restoreAction && libraryAction}
    />
  );
}
