import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DateBadge } from "@/components/DateBadge";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { useReflectionMenu } from "@/hooks/reflections/useReflectionMenu";
import { useTheme } from "@/hooks/ui/useTheme";
import { parseEntryDate } from "@/services/journal/timestamps";
import { getTextAlignment } from "@/services/text/textAlignment";
import type { Reflection } from "@/types/records";

interface ReflectionEntryProps extends PropsWithChildren {
  reflection: Reflection;
  /** The last entry of a timeline has no line below its date. */
  isLast: boolean;
  maxLineCount?: number;
}

export function ReflectionEntry({
  reflection,
  isLast,
  maxLineCount,
  children,
}: ReflectionEntryProps): ReactNode {
  const { palette } = useTheme();
  const showMenu = useReflectionMenu(reflection);
  return (
    <View style={styles.entry}>
      <View style={styles.dateColumn}>
        <DateBadge date={parseEntryDate(reflection.entryDate)} />
        {!isLast && <View style={[styles.line, { backgroundColor: palette.border }]} />}
      </View>
      <Card style={[styles.card, !isLast && styles.spacedCard]}>
        {reflection.origin === "syncConflict" && (
          <View style={styles.origin}>
            <Icon name="devices" size={16} color="chipText" />
            <AppText variant="captionBold" color="chipText" style={styles.originLabel}>
              Edited on another device
            </AppText>
          </View>
        )}
        <AppText
          selectable={!maxLineCount}
          numberOfLines={maxLineCount}
          style={[styles.body, { textAlign: getTextAlignment(reflection.body) }]}
        >
          {reflection.body}
        </AppText>
        {children}
        <IconButton
          isPlain
          label="Edit or delete reflection"
          icon="dots-horizontal"
          iconSize={18}
          onPress={showMenu}
          style={styles.menuButton}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: 12 },
  dateColumn: { alignItems: "center" },
  line: { flex: 1, width: 2 },
  card: { flex: 1, gap: 4, minHeight: 52, paddingHorizontal: 14, paddingVertical: 14 },
  spacedCard: { marginBottom: 10 },
  origin: { flexDirection: "row", alignItems: "center", gap: 6, marginRight: 24 },
  originLabel: { flexShrink: 1 },
  body: { marginRight: 24 },
  menuButton: { position: "absolute", top: 3, right: 0 },
});
