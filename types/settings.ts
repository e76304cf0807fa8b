export type AppearanceMode = "light" | "dark" | "system";
export type RevisitMode = "random" | "weighted" | "chain";

export interface Settings {
  appearance: AppearanceMode;
  defaultRevisitMode: RevisitMode;
  syncEnabled: boolean;
  lastSyncAt?: string;
  lastExportAt?: string;
  isReminderEnabled: boolean;
  /** Local time of the daily reminder. */
  reminderTime: { hour: number; minute: number };
  isAppLockEnabled: boolean;
}
