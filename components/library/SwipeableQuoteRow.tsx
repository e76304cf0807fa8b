import { type ComponentProps, memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Column } from "@/components/Column";
import { Icon } from "@/components/Icon";
import { getFavoriteLabel } from "@/components/quote/FavoriteButton";
import { useQuoteActions } from "@/hooks/quote/useQuoteActions";
import { useHorizontalSwipe } from "@/hooks/ui/useHorizontalSwipe";
import { useJournal } from "@/hooks/useJournal";
import { QuoteRow } from "./QuoteRow";

type RowState = Pick<ComponentProps<typeof QuoteRow>, "searchText" | "isChecked" | "isOpen">;

interface SwipeableQuoteRowProps extends RowState {
  quoteId: string;
  onPress(quoteId: string): void;
  onLongPress(quoteId: string): void;
}

/** Subscribes to its own quote, so that a change to one quote renders one row. */
export const SwipeableQuoteRow = memo(function SwipeableQuoteRow({
  quoteId,
  onPress,
  onLongPress,
  ...rowState
}: SwipeableQuoteRowProps): ReactNode {
  const quote = useJournal((records) => records.getVisibleQuote(quoteId));
  const actions = useQuoteActions();
  const toggleFavorite = (): void => quote && actions.toggleFavorite(quote);
  const confirmDeletion = (): void => void actions.confirmDeletion([quoteId]);
  const { gesture, dragX } = useHorizontalSwipe({
    onSwipeRight: toggleFavorite,
    onSwipeLeft: confirmDeletion,
    isEnabled: rowState.isChecked === undefined,
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragX.get() }] }));
  if (!quote) return null;

  // The release of a drag can also count as a press.
  const isDragging = (): boolean => dragX.get() !== 0;
  return (
    <Column style={styles.row}>
      <View style={[StyleSheet.absoluteFill, styles.actionIcons]}>
        <Icon name={quote.isFavorite ? "star-off-outline" : "star"} size={28} color="favorite" />
        <Icon name="trash-can-outline" size={28} color="danger" />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={animatedStyle}>
          <QuoteRow
            {...rowState}
            quote={quote}
            onPress={() => !isDragging() && onPress(quoteId)}
            onLongPress={() => !isDragging() && onLongPress(quoteId)}
            accessibilityActions={[
              { name: "favorite", label: getFavoriteLabel(quote) },
              { name: "delete", label: "Delete" },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "delete" ? confirmDeletion() : toggleFavorite()
            }
          />
        </Animated.View>
      </GestureDetector>
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: 10, overflow: "hidden" },
  actionIcons: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 44,
    paddingBottom: 10,
  },
});
