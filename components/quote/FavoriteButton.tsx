import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "@/components/Icon";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { useQuoteActions } from "@/hooks/quote/useQuoteActions";
import type { Quote } from "@/types/records";

interface FavoriteButtonProps extends Pick<TouchableProps, "style"> {
  quote: Quote;
  size: number;
}

export function getFavoriteLabel({ isFavorite }: Quote): string {
  return isFavorite ? "Remove from favorites" : "Add to favorites";
}

export function FavoriteButton({ quote, size, style }: FavoriteButtonProps): ReactNode {
  const { toggleFavorite } = useQuoteActions();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const handlePress = (): void => {
    scale.set(withSequence(withTiming(1.35, { duration: 90 }), withSpring(1)));
    toggleFavorite(quote);
  };
  return (
    <Touchable
      aria-label={getFavoriteLabel(quote)}
      onPress={handlePress}
      style={[styles.button, style]}
    >
      <Animated.View style={animatedStyle}>
        <Icon
          name={quote.isFavorite ? "star" : "star-outline"}
          size={size}
          color={quote.isFavorite ? "favorite" : "textSecondary"}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
});
