import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/ui/useTheme";
import type { IconName } from "@/types/controls";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Tape } from "./Tape";

const LINE_WIDTHS = ["100%", "84%", "52%"] as const;

export function CardIllustration({ icon }: { icon: IconName }): ReactNode {
  const { palette, shadows } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={[StyleSheet.absoluteFill, styles.backSheet]} />
      <Card style={[styles.card, { boxShadow: shadows.high }]}>
        <Tape width={62} />
        <Icon name={icon} size={38} color="primary" />
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.line, { width, backgroundColor: palette.border }]} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 168, marginBottom: 24 },
  backSheet: { opacity: 0.55, transform: [{ rotate: "-7deg" }] },
  card: { gap: 11, padding: 20, paddingBottom: 28, transform: [{ rotate: "2deg" }] },
  line: { height: 7, borderRadius: 4 },
});
