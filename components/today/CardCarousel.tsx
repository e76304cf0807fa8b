import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useJournal } from "@/hooks/useJournal";
import { SLIDE_DURATION_MS, SlidingCard } from "./SlidingCard";

interface CardCarouselProps {
  quoteId: string;
  previousId: string | undefined;
  onNext(): void;
  onPrevious(): void;
}

/** Shows the current card, and keeps the last one mounted while it slides away. */
export function CardCarousel({
  quoteId,
  previousId,
  onNext,
  onPrevious,
}: CardCarouselProps): ReactNode {
  const [ids, setIds] = useState<{ currentId: string; outgoingId?: string }>({
    currentId: quoteId,
  });
  if (ids.currentId !== quoteId) setIds({ currentId: quoteId, outgoingId: ids.currentId });
  const { currentId, outgoingId } = ids;

  useEffect(() => {
    if (!outgoingId) return;
    const timeout = setTimeout(() => setIds({ currentId }), SLIDE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [currentId, outgoingId]);

  const text = useJournal((records) => records.getLiveQuote(currentId)?.text);
  useAnnouncement(outgoingId && text);

  const handlers = { onSwipeLeft: onNext, onSwipeRight: onPrevious };
  const exitSide = outgoingId === previousId ? "left" : "right";
  return (
    <View style={styles.carousel}>
      {(outgoingId ? [currentId, outgoingId] : [currentId]).map((id) => (
        <SlidingCard
          key={id}
          quoteId={id}
          exitSide={id === outgoingId ? exitSide : undefined}
          {...handlers}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1, overflow: "hidden" },
});
