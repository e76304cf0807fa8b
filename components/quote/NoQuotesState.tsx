import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

export function NoQuotesState({ title, message }: { title: string; message: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="format-quote-open"
      title={title}
      message={message}
      action={{
        label: "Add a quote",
        icon: "plus",
        onPress: () => navigation.navigate("QuoteEditor", {}),
      }}
      secondaryAction={{
        label: "Import your collection",
        onPress: () => navigation.navigate("Import"),
      }}
    />
  );
}
