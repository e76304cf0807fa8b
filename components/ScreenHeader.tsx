import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_RADIUS, MIN_TOUCH_SIZE } from "@/constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useIsPhoneLandscape } from "@/hooks/ui/useIsPhoneLandscape";
import { useTheme } from "@/hooks/ui/useTheme";
import { AppText } from "./AppText";
import { Column } from "./Column";
import { IconButton } from "./IconButton";

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Renders below the title, or beside it on a phone in landscape. */
  control?: ReactNode;
  actions?: ReactNode;
  onBack?(): void;
  onClose?(): void;
  isTransparent?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  control,
  actions,
  onBack,
  onClose,
  isTransparent = false,
  children,
}: ScreenHeaderProps): ReactNode {
  const { palette } = useTheme();
  const isPhoneLandscape = useIsPhoneLandscape();
  const paddingTop = useSafeAreaInsets().top + 12;
  const titleVariant = onBack ? "heading" : "title";
  const background = [styles.background, { backgroundColor: palette.headerBackground }];
  return (
    <View style={[{ paddingTop }, !isTransparent && background]}>
      <Column style={styles.column}>
        <View style={styles.bar}>
          {onBack && <IconButton label="Back" icon="chevron-left" onPress={onBack} />}
          {onClose && <IconButton label="Cancel" icon="close" onPress={onClose} />}
          <View style={styles.titles}>
            {title && (
              <AppText
                role="heading"
                variant={onClose ? "section" : titleVariant}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {title}
              </AppText>
            )}
            {subtitle && (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {isPhoneLandscape && control && <View style={styles.control}>{control}</View>}
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
        {!isPhoneLandscape && control}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    paddingBottom: 8,
    borderBottomLeftRadius: HEADER_RADIUS,
    borderBottomRightRadius: HEADER_RADIUS,
  },
  column: { gap: 12, paddingBottom: 8 },
  bar: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
  control: { flex: 2.5 },
  actions: { flexDirection: "row", gap: 8 },
});
