import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { useStore } from "zustand";
import { PILL_RADIUS } from "@/constants/layout";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/typography";
import { useIsPhoneLandscape } from "@/hooks/ui/useIsPhoneLandscape";
import { useTheme } from "@/hooks/ui/useTheme";
import { useSession } from "@/hooks/useSession";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

// Add opens the editor above the tabs, so that Save returns to the previous screen.
const TABS = [
  { label: "Today", icon: "white-balance-sunny", routeName: "Today" },
  { label: "Library", icon: "bookshelf", routeName: "Library" },
  { label: "Add", icon: "plus-circle-outline", routeName: "QuoteEditor" },
  { label: "Settings", icon: "cog-outline", routeName: "Settings" },
] as const;

// iOS ignores the "tablist" and "tab" roles. VoiceOver reads a button in a tab bar as a tab.
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { palette } = useTheme();
  const isPhoneLandscape = useIsPhoneLandscape();
  const { syncEngine } = useSession();
  const isSyncBlocked = useStore(
    syncEngine.store,
    ({ status }) => status.kind === "paused" || status.kind === "full",
  );
  const barStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  };

  return (
    <View {...BAR_ROLE_PROPS} collapsable={false} style={[styles.bar, barStyle]}>
      {TABS.map(({ label, icon, routeName }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const hasBadge = routeName === "Settings" && isSyncBlocked;
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Touchable
            key={label}
            role={TAB_ROLE}
            aria-label={hasBadge ? `${label}, sync needs attention` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName, {})}
            style={[styles.tab, isPhoneLandscape && styles.landscapeTab]}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? palette.chipBackground : palette.surface },
              ]}
            >
              <Icon name={icon} size={24} color={color} />
              {hasBadge && <View style={[styles.badge, { backgroundColor: palette.danger }]} />}
            </View>
            <AppText variant="small" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 8 },
  landscapeTab: { flexDirection: "row", gap: 6, paddingVertical: 0 },
  pill: {
    width: 58,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
  },
  badge: { position: "absolute", top: 2, right: 12, width: 8, height: 8, borderRadius: 4 },
});
