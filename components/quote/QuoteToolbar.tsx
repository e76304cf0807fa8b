import type { ReactNode } from "react";
import type { GestureResponderEvent } from "react-native";
import { IconButton } from "@/components/IconButton";
import { PILL_RADIUS } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Quote } from "@/types/records";
import { FavoriteButton } from "./FavoriteButton";

interface QuoteToolbarProps {
  quote: Quote;
  onMore(pressEvent: GestureResponderEvent): void;
}

export function QuoteToolbar({ quote, onMore }: QuoteToolbarProps): ReactNode {
  const navigation = useAppNavigation();
  const { palette, shadows } = useTheme();
  const params = { quoteId: quote.id };
  const starStyle = {
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.controlBackground,
    boxShadow: shadows.low,
  };
  return (
    <>
      <FavoriteButton quote={quote} size={22} style={starStyle} />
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
