import type { ReactNode } from "react";
import type { GestureResponderEvent } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import type { Quote } from "@/types/records";
import { FavoriteButton } from "./FavoriteButton";

interface QuoteToolbarProps {
  quote: Quote;
  onMore(pressEvent: GestureResponderEvent): void;
}

export function QuoteToolbar({ quote, onMore }: QuoteToolbarProps): ReactNode {
  const navigation = useAppNavigation();
  const params = { quoteId: quote.id };
  return (
    <>
      <FavoriteButton quote={quote} />
      <IconButton
        label="Share"
        icon="export-variant"
        onPress={() => navigation.navigate("ShareCard", params)}
      />
      <IconButton
        label="Edit quote"
        icon="pencil-outline"
        onPress={() => navigation.navigate("QuoteEditor", params)}
      />
      <IconButton label="More actions" icon="dots-horizontal" onPress={onMore} />
    </>
  );
}
