import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { InterpretationSection } from "@/components/interpretation/InterpretationSection";
import { MissingQuoteState } from "@/components/quote/MissingQuoteState";
import { QuoteCard } from "@/components/quote/QuoteCard";
import { QuoteToolbar } from "@/components/quote/QuoteToolbar";
import { ReflectionsSection } from "@/components/reflections/ReflectionsSection";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollColumn } from "@/components/ScrollColumn";
import { useModelAvailability } from "@/hooks/interpretation/useModelAvailability";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { type QuoteDetailOptions, useQuoteDetail } from "@/hooks/quote/useQuoteDetail";
import { isPlaceholderQuote } from "@/services/journal/placeholderQuote";
import type { RouteProps } from "@/types/navigation";

export function QuoteDetailScreen({ route, navigation }: RouteProps<"QuoteDetail">): ReactNode {
  const { quoteId } = route.params;
  return (
    // Above an open editor, iOS presents this screen as a sheet, which has its own insets.
    <SafeAreaProvider>
      <Screen>
        <QuoteDetail key={quoteId} quoteId={quoteId} onBack={navigation.goBack} />
      </Screen>
    </SafeAreaProvider>
  );
}

/** The content of the screen, which a tablet also shows beside Library. */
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
