import type { SyncStatus } from "@/services/sync/syncStatus";

export const SYNC_STATUS_LABELS = {
  on: { label: "On", icon: "cloud-check-outline" },
  off: { label: "Off", icon: "cloud-off-outline" },
  unavailable: { label: "Unavailable", icon: "cloud-off-outline" },
  full: { label: "Cloud storage full", icon: "cloud-alert-outline" },
  paused: { label: "Paused", icon: "cloud-question-outline" },
} as const;

const ICLOUD_EXPLANATIONS = {
  on: "Your journal syncs between your devices through your own iCloud.",
  off: "Changes stay on this device.",
  full: "Everything is safe on this device, and syncs once you free some cloud space.",
  offline: "You’re offline. Everything works, and your changes sync when you reconnect.",
  noAccount: "Sign in to iCloud in your device’s settings to sync. Everything works without it.",
  restricted: "This device’s restrictions don’t allow iCloud. Everything works without it.",
  noDirectory: "To sync, choose a folder that an app such as Nextcloud or Syncthing keeps in sync.",
  directoryInaccessible: "Keepline can’t open the sync folder. Choose it again.",
  temporary: "Your cloud didn’t answer. Your changes are safe, and Keepline will try again.",
  deviceStorage: "This device couldn’t store the latest changes. Free some space to go on.",
  accountChanged: "This device now uses another iCloud account. Add this journal to that account?",
  cloudDeleted: "Your journal was removed from the cloud, but is safe here. Upload it again?",
};

const DIRECTORY_EXPLANATIONS = {
  ...ICLOUD_EXPLANATIONS,
  on: "Your journal syncs between your devices through the folder you chose.",
  accountChanged: "This is a different sync folder. Add this journal to that folder?",
};

export function explainSyncStatus(status: SyncStatus, usesDirectory: boolean): string {
  const explanations = usesDirectory ? DIRECTORY_EXPLANATIONS : ICLOUD_EXPLANATIONS;
  return explanations["reason" in status ? status.reason : status.kind];
}
