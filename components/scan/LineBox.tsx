import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { SCAN_OVERLAY_COLORS } from "@/constants/palettes";
import type { ImageSize } from "@/types/scan";
import type { TextBlock } from "@/types/textReader";

const BOX_PADDING = 2;

interface LineBoxProps {
  block: TextBlock;
  /** The size at which the image is laid out, in points. */
  imageSize: ImageSize;
  isSelected: boolean;
  onToggle(): void;
  onExtend(): void;
}

export function LineBox({
  block,
  imageSize,
  isSelected,
  onToggle,
  onExtend,
}: LineBoxProps): ReactNode {
  const { x, y, width, height } = block.box;
  const frame = {
    left: x * imageSize.width - BOX_PADDING,
    top: y * imageSize.height - BOX_PADDING,
    width: width * imageSize.width + 2 * BOX_PADDING,
    height: height * imageSize.height + 2 * BOX_PADDING,
  };
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={block.text}
      accessibilityActions={[{ name: "longpress", label: "Select up to this line" }]}
      onAccessibilityAction={onExtend}
      onPress={onToggle}
      onLongPress={onExtend}
      style={[styles.box, frame, isSelected ? styles.selected : styles.unselected]}
    />
  );
}

const styles = StyleSheet.create({
  box: { position: "absolute", borderWidth: 1, borderRadius: 4 },
  selected: {
    borderColor: SCAN_OVERLAY_COLORS.selectedBorder,
    backgroundColor: SCAN_OVERLAY_COLORS.selectedFill,
  },
  unselected: { borderStyle: "dashed", borderColor: SCAN_OVERLAY_COLORS.border },
});
