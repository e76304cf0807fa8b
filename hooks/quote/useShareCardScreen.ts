import { type RefObject, useRef, useState } from "react";
import type { View } from "react-native";
import { useSetToast } from "@/hooks/ui/useToast";
import { useJournal } from "@/hooks/useJournal";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { formatQuote } from "@/services/text/formatQuote";
import type { Quote } from "@/types/records";

export type CardBackground = "paper" | "sky" | "night";

interface ShareCardScreenModel {
  quote: Quote | undefined;
  background: CardBackground;
  /** The view that `shareImage` captures. */
  cardRef: RefObject<View | null>;
  isSharing: boolean;
  setBackground(background: CardBackground): void;
  shareImage(): void;
  shareText(quote: Quote): void;
}

export function useShareCardScreen(quoteId: string): ShareCardScreenModel {
  const { shareSheet } = useServices();
  const { appLock } = useSession();
  const setToast = useSetToast();
  const runOnce = useSingleFlight();
  const cardRef = useRef<View>(null);
  const [background, setBackground] = useState<CardBackground>("paper");
  const [isSharing, setIsSharing] = useState(false);

  function runShare(share: () => Promise<void>): void {
    void runOnce(async () => {
      setIsSharing(true);
      await appLock
        .runWithoutLocking(share)
        .catch(() => setToast({ message: "Couldn’t share. Try again." }));
      setIsSharing(false);
    });
  }

  return {
    quote: useJournal((records) => records.getLiveQuote(quoteId)),
    background,
    cardRef,
    isSharing,
    setBackground,
    shareImage: () => runShare(() => shareSheet.shareView(cardRef)),
    shareText: (quote) => runShare(() => shareSheet.shareText(formatQuote(quote))),
  };
}
