import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { IconButton } from "@/components/IconButton";
import { CARD_RADIUS } from "@/constants/layout";
import { getZoomFocus } from "@/hooks/scan/getZoomFocus";
import { useImageZoom } from "@/hooks/scan/useImageZoom";
import { useTheme } from "@/hooks/ui/useTheme";
import { extendSelection, type ScanReview, toggleIndex } from "@/services/capture/scanReview";
import { LineBox } from "./LineBox";

const MIN_VIEWPORT_HEIGHT = 160;

interface ZoomablePageProps {
  review: ScanReview;
  width: number;
  maxHeight: number;
  onChangeSelection(selectedIndexes: number[]): void;
}

/** The scanned image with a box over each recognised line. */
export function ZoomablePage({
  review,
  width,
  maxHeight,
  onChangeSelection,
}: ZoomablePageProps): ReactNode {
  const { palette } = useTheme();
  const { selectedIndexes } = review;
  const { image, blocks } = review.page;
  const imageSize = { width, height: (width * image.height) / image.width };
  const viewport = {
    width,
    height: Math.max(MIN_VIEWPORT_HEIGHT, Math.min(imageSize.height, maxHeight)),
  };
  const focus = getZoomFocus(blocks, selectedIndexes, imageSize, viewport);
  const { gesture, animatedStyle, toggleZoom } = useImageZoom(viewport, imageSize.height, focus);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.viewport, viewport, { backgroundColor: palette.track }]}
      >
        <IconButton
          label="Zoom, or show the whole image"
          icon="fit-to-screen-outline"
          onPress={toggleZoom}
          style={styles.zoomButton}
        />
        <Animated.View style={[styles.page, imageSize, animatedStyle]}>
          <Image
            accessibilityLabel="Scanned image"
            source={image.uri}
            cachePolicy="none"
            allowDownscaling={false}
            style={imageSize}
          />
          {blocks.map((block, index) => (
            <LineBox
              key={index}
              block={block}
              imageSize={imageSize}
              isSelected={selectedIndexes.includes(index)}
              onToggle={() => onChangeSelection(toggleIndex(selectedIndexes, index))}
              onExtend={() => onChangeSelection(extendSelection(blocks, selectedIndexes, index))}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden", borderRadius: CARD_RADIUS },
  page: { transformOrigin: "left top" },
  zoomButton: { position: "absolute", right: 8, bottom: 8, zIndex: 1 },
});
