import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Tape } from "@/components/Tape";
import { DARK_THEME, LIGHT_THEME, ThemeContext } from "@/context/ThemeContext";
import type { CardBackground } from "@/hooks/quote/useShareCardScreen";
import { CARD_WIDTH, LINE_HEIGHT_RATIO } from "@/services/share/cardFontSize";
import { formatSource } from "@/services/text/formatQuote";
import { getTextAlignment } from "@/services/text/textAlignment";
import type { Quote } from "@/types/records";

const BACKGROUNDS = {
  paper: { theme: LIGHT_THEME, top: "background", bottom: "border", panel: "background" },
  sky: { theme: LIGHT_THEME, top: "headerBackground", bottom: "gradientStart", panel: "aiSurface" },
  night: { theme: DARK_THEME, top: "headerBackground", bottom: "background", panel: "background" },
} as const;

interface ImageCardProps {
  quote: Quote;
  background: CardBackground;
  fontSize: number;
  ref: Ref<View>;
}

/** The shared image. It ignores the device's appearance and text size. */
export function ImageCard({ quote, background, fontSize, ref }: ImageCardProps): ReactNode {
  const { theme, top, bottom, panel } = BACKGROUNDS[background];
  const { palette, shadows } = theme;
  const textStyle = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    textAlign: getTextAlignment(quote.text),
  };
  const sourceText = formatSource(quote);
  return (
    <ThemeContext value={theme}>
      <View ref={ref} collapsable={false} style={styles.image}>
        <LinearGradient colors={[palette[top], palette[bottom]]} style={StyleSheet.absoluteFill} />
        <Card style={[styles.frame, { boxShadow: shadows.high }]}>
          <View style={[styles.panel, { backgroundColor: palette[panel] }]}>
            <AppText variant="quote" allowFontScaling={false} style={textStyle}>
              {quote.text}
            </AppText>
          </View>
          <View style={styles.caption}>
            {quote.author ? (
              <AppText variant="control" allowFontScaling={false} style={styles.centered}>
                {quote.author}
              </AppText>
            ) : null}
            {sourceText !== "" && (
              <AppText
                variant="source"
                color="textSecondary"
                allowFontScaling={false}
                style={[styles.centered, styles.source]}
              >
                {sourceText}
              </AppText>
            )}
          </View>
          <Tape width={80} />
        </Card>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  image: {
    minHeight: CARD_WIDTH * 1.25,
    justifyContent: "center",
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
  frame: { padding: 12, paddingBottom: 0, borderRadius: 12 },
  panel: {
    minHeight: 240,
    justifyContent: "center",
    paddingHorizontal: 18,
    paddingVertical: 24,
    borderRadius: 8,
  },
  caption: { minHeight: 56, justifyContent: "center", paddingVertical: 12 },
  centered: { textAlign: "center" },
  source: { fontSize: 13, lineHeight: 20 },
});
