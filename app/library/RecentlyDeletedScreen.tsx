import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { ButtonGroup } from "@/components/ButtonGroup";
import { EmptyState } from "@/components/EmptyState";
import { DeletedItemCard } from "@/components/library/DeletedItemCard";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { VirtualList } from "@/components/VirtualList";
import { TOMBSTONE_RETENTION_DAYS } from "@/constants/limits";
import { useRecentlyDeletedScreen } from "@/hooks/library/useRecentlyDeletedScreen";
import type { RouteProps } from "@/types/navigation";

export function RecentlyDeletedScreen({ navigation }: RouteProps<"RecentlyDeleted">): ReactNode {
  const { items, restoreItems, confirmErasure } = useRecentlyDeletedScreen();
  const footer = items.length > 1 && (
    <ButtonGroup>
      <Button
        isCompact
        variant="secondary"
        label="Restore all"
        onPress={() => restoreItems(items)}
      />
      <Button
        isCompact
        variant="secondary"
        label="Erase all"
        labelColor="danger"
        onPress={() => confirmErasure(items)}
      />
    </ButtonGroup>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader
        title="Recently deleted"
        subtitle={`Kept for ${TOMBSTONE_RETENTION_DAYS} days, then erased`}
        onBack={navigation.goBack}
      />
      {items.length === 0 ? (
        <EmptyState
          icon="delete-clock-outline"
          title="Nothing deleted"
          message="Quotes and reflections that you delete wait here, in case you change your mind."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      ) : (
        <VirtualList
          data={items}
          keyExtractor={({ record }) => record.data.id}
          renderItem={({ item }) => (
            <DeletedItemCard
              item={item}
              onRestore={() => restoreItems([item])}
              onErase={() => confirmErasure([item])}
            />
          )}
        />
      )}
    </Screen>
  );
}
