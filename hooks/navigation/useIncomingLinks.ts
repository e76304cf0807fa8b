import { useEffect } from "react";
import { useServices } from "@/hooks/useServices";
import { parseLink } from "@/services/links/links";
import { hasWorkInProgress, isNewQuoteEditor } from "./stackRoutes";
import { useAppNavigation } from "./useAppNavigation";

/** Opens the links of widgets and reminders above the tabs, or above an open editor. */
export function useIncomingLinks(): void {
  const navigation = useAppNavigation();
  const { linkSource } = useServices();

  useEffect(
    () =>
      linkSource.subscribe((url) => {
        const link = parseLink(url);
        if (!link) return;
        const { routes } = navigation.getState();
        if (routes.length > 1 && !routes.some(hasWorkInProgress)) navigation.popToTop();
        if (link.type === "quote") navigation.push("QuoteDetail", { quoteId: link.quoteId });
        else if (!routes.some(isNewQuoteEditor)) navigation.push("QuoteEditor", {});
      }),
    [linkSource, navigation],
  );
}
