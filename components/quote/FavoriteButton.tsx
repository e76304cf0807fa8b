import type { ReactNode } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { IconButton, type IconButtonProps } from "@/components/IconButton";
import { useQuoteActions } from "@/hooks/quote/useQuoteActions";
import type { Quote } from "@/types/records";

interface FavoriteButtonProps extends Pick<IconButtonProps, "isPlain" | "iconSize" | "style"> {
  quote: Quote;
}

export function getFavoriteLabel({ isFavorite }: Quote): string {
  return isFavorite ? "Remove from favorites" : "Add to favorites";
}

export function FavoriteButton({ quote, style, ...props }: FavoriteButtonProps): ReactNode {
  const { toggleFavorite } = useQuoteActions();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    scale.set(withSequence(withTiming(1.25, { duration: 90 }), withSpring(1)));
    toggleFavorite(quote);
  }

  return (
    <Animated.View style={[style, animatedStyle]}>
      <IconButton
        {...props}
        label={getFavoriteLabel(quote)}
        icon={quote.isFavorite ? "star" : "star-outline"}
        color={quote.isFavorite ? "favorite" : "textSecondary"}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
