import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { InterpretationSection } from "@/components/interpretation/InterpretationSection";
import { ReflectionsSection } from "@/components/reflections/ReflectionsSection";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollColumn } from "@/components/ScrollColumn";
import { useModelAvailability } from "@/hooks/interpretation/useModelAvailability";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { type QuoteDetailOptions, useQuoteDetail } from "@/hooks/quote/useQuoteDetail";
import { isPlaceholderQuote } from "@/services/journal/placeholderQuote";
import { MissingQuoteState } from "./MissingQuoteState";
import { QuoteCard } from "./QuoteCard";
import { QuoteToolbar } from "./QuoteToolbar";

/** The content of the Quote Detail screen, which a tablet also shows beside Library. */
export function QuoteDetail(options: QuoteDetailOptions): ReactNode {
  const navigation = useAppNavigation();
  const { quote, reflections, restoreAction, deleteQuote, showQuoteMenu } = useQuoteDetail(options);
  const isModelAvailable = useModelAvailability();
  const { quoteId, onBack } = options;

  if (!quote) {
    return (
      <>
        <ScreenHeader isTransparent={!onBack} onBack={onBack} />
        <MissingQuoteState restoreAction={restoreAction} />
      </>
    );
  }

  const isPlaceholder = isPlaceholderQuote(quote);
  const actions = isPlaceholder ? (
    <IconButton label="Delete reflections" icon="trash-can-outline" onPress={deleteQuote} />
  ) : (
    <QuoteToolbar quote={quote} onMore={(event) => showQuoteMenu(event, quote)} />
  );
  return (
    <>
      <ScreenHeader isTransparent={!onBack} onBack={onBack} actions={actions} />
      <ScrollColumn paddingTop={28}>
        <QuoteCard quote={quote} />
        {isPlaceholder && (
          <Banner
            message="This quote was deleted, but your reflections on it were kept."
            action={restoreAction}
          />
        )}
        <ReflectionsSection
          reflections={reflections}
          onAdd={() => navigation.navigate("ReflectionEditor", { quoteId })}
        />
        {isModelAvailable && !isPlaceholder && (
          <InterpretationSection quoteId={quoteId} hasReflections={reflections.length > 0} />
        )}
      </ScrollColumn>
    </>
  );
}
