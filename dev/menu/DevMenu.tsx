import { type ReactNode, useState } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { Sheet } from "@/components/Sheet";
import { useTheme } from "@/hooks/ui/useTheme";
import { EventActions } from "./EventActions";
import { SampleActions } from "./SampleActions";
import { StandInStates } from "./StandInStates";
import { WidgetPreview } from "./WidgetPreview";

export function DevMenu({ onRelaunch }: { onRelaunch(): void }): ReactNode {
  const { palette } = useTheme();
  const { top } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { top, backgroundColor: palette.track }]}
      >
        <Icon name="wrench-outline" size={12} color="textSecondary" />
      </Pressable>
      {isOpen && (
        <Sheet title="Dev menu" onClose={closeMenu}>
          <ScrollView contentContainerStyle={styles.content}>
            <SampleActions onDone={closeMenu} />
            <WidgetPreview onDone={closeMenu} />
            <StandInStates />
            <EventActions onDone={closeMenu} onRelaunch={onRelaunch} />
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    alignSelf: "center",
    paddingHorizontal: 16,
    paddingVertical: 2,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
  },
  content: { gap: 12, padding: 2 },
});
