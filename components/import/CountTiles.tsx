import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { ColorToken } from "@/constants/palettes";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { formatNumber } from "@/services/text/formatCount";

interface CountTile {
  label: string;
  count: number;
  /** Applies when `count` is above 0. */
  color?: ColorToken;
}

export function CountTiles({ tiles }: { tiles: CountTile[] }): ReactNode {
  useAnnouncement(tiles.map(describeTile).join(", "));
  const flexBasis = tiles.length % 2 === 0 ? "40%" : "auto";
  return (
    <View style={styles.tiles}>
      {tiles.map((tile) => (
        <Card
          key={tile.label}
          accessible
          role="group"
          aria-label={describeTile(tile)}
          style={[styles.tile, { flexBasis }]}
        >
          <AppText
            variant="title"
            color={tile.count > 0 ? tile.color : "text"}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatNumber(tile.count)}
          </AppText>
          <AppText variant="captionBold" color="textSecondary">
            {tile.label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

function describeTile({ count, label }: CountTile): string {
  return `${formatNumber(count)} ${label.toLowerCase()}`;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  tile: { flexGrow: 1, paddingLeft: 16, paddingRight: 8, paddingVertical: 18 },
});
