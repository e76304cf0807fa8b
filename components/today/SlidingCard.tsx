import { type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Column } from "@/components/Column";
import { useHorizontalSwipe } from "@/hooks/ui/useHorizontalSwipe";
import { TodayCard } from "./TodayCard";

export const SLIDE_DURATION_MS = 250;

interface SlidingCardProps {
  quoteId: string;
  /** Set while the card leaves. */
  exitSide?: "left" | "right";
  onSwipeLeft(): void;
  onSwipeRight(): void;
}

export function SlidingCard({ quoteId, exitSide, ...handlers }: SlidingCardProps): ReactNode {
  const { width } = useWindowDimensions();
  const { gesture, dragX } = useHorizontalSwipe(handlers);
  const exitX = useSharedValue(0);
  const opacity = useSharedValue(0);
  const targetX = exitSide ? { left: -width, right: width }[exitSide] : 0;

  useEffect(() => {
    const timing = { duration: SLIDE_DURATION_MS };
    exitX.set(withTiming(targetX, timing));
    opacity.set(withTiming(targetX === 0 ? 1 : 0, timing));
  }, [exitX, opacity, targetX]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: dragX.get() + exitX.get() }],
  }));

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, exitSide && styles.outgoing]}
      contentContainerStyle={styles.scrollContent}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View aria-hidden={exitSide !== undefined} style={[styles.page, animatedStyle]}>
          <Column>
            <TodayCard quoteId={quoteId} />
          </Column>
        </Animated.View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  outgoing: { pointerEvents: "none" },
  scrollContent: { flexGrow: 1 },
  page: { flexGrow: 1, justifyContent: "center", paddingTop: 32, paddingBottom: 28 },
});
