import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Chip, ChipGroup } from "@/components/Chip";
import { SwitchRow } from "@/components/SwitchRow";
import { useSettings } from "@/hooks/settings/useSettings";
import { useSyncSettings } from "@/hooks/settings/useSyncSettings";
import { useServices } from "@/hooks/useServices";
import { formatRelativeTime } from "@/services/text/formatDate";
import { explainSyncStatus, SYNC_STATUS_LABELS } from "./syncMessages";

export function SyncSection(): ReactNode {
  const { getNow } = useServices();
  const [{ syncEnabled, lastSyncAt }, updateSettings] = useSettings();
  const sync = useSyncSettings();
  const { label, icon } = SYNC_STATUS_LABELS[sync.status.kind];
  const isPaused = sync.status.kind === "paused";
  const sentences = [
    explainSyncStatus(sync.status, sync.usesDirectory),
    sync.hasUnreadableRecords && "Update Keepline to receive some changes from another device.",
    sync.usesDirectory && !isPaused && "Your phone’s own backup is separate from sync.",
  ];

  return (
    <View>
      <SwitchRow
        icon={icon}
        iconColor={sync.status.kind === "full" ? "danger" : "primary"}
        title="Cloud sync"
        description={
          lastSyncAt
            ? `${label} · Last synced ${formatRelativeTime(new Date(lastSyncAt), getNow())}`
            : label
        }
        isOn={syncEnabled}
        onChange={(isOn) => updateSettings({ syncEnabled: isOn })}
      />
      <View style={styles.details}>
        <AppText
          variant={isPaused ? "control" : "caption"}
          color={isPaused ? "text" : "textSecondary"}
        >
          {sentences.filter(Boolean).join(" ")}
        </AppText>
        {isPaused && (
          <ChipGroup>
            <Chip
              variant="selected"
              label="Yes, sync"
              onPress={() => sync.answerAccountQuestion(true)}
            />
            <Chip
              variant="tag"
              label="Keep on this device"
              onPress={() => sync.answerAccountQuestion(false)}
            />
          </ChipGroup>
        )}
        {syncEnabled && !isPaused && (
          <ChipGroup>
            <Chip
              variant="tag"
              icon="sync"
              label={sync.isSyncing ? "Syncing…" : "Sync now"}
              onPress={sync.syncNow}
            />
            {sync.usesDirectory && (
              <Chip
                variant="tag"
                icon="folder-outline"
                label="Choose folder"
                onPress={sync.changeDirectory}
              />
            )}
          </ChipGroup>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 4, paddingLeft: 34, paddingBottom: 8 },
});
