import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { useBottomInset } from "@/hooks/ui/useBottomInset";

// By default the list keeps its visible rows in position, which hides a row added at the top.
const SCROLL_ANCHORING = { disabled: true };

export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const paddingBottom = useBottomInset() + 24;
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingTop: 16, paddingBottom }}
      {...props}
    />
  );
}
