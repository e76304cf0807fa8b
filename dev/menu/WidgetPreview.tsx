import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RowGroup } from "@/components/RowGroup";
import { Touchable } from "@/components/Touchable";
import { useServices } from "@/hooks/useServices";
import { findCurrentEntry } from "@/services/widget/widgetTimeline";
import { widgetTimelineStore } from "../standIns";
import { openLink } from "./openLink";

/** Shows the widget's current timeline entry. A press opens its link. */
export function WidgetPreview({ onDone }: { onDone(): void }): ReactNode {
  const { getNow } = useServices();
  const { entries } = useStore(widgetTimelineStore);
  if (entries.length === 0) return null;

  const { text, caption, url } = findCurrentEntry(entries, getNow());
  function handlePress(): void {
    onDone();
    openLink(url);
  }

  return (
    <RowGroup title="Widget">
      <Touchable role="link" onPress={handlePress} style={styles.widget}>
        <Icon name="format-quote-open" color="accent" />
        <AppText variant="excerpt">{text}</AppText>
        <AppText variant="captionBold" color="textSecondary">
          {caption}
        </AppText>
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  widget: { gap: 4, paddingVertical: 12 },
});
