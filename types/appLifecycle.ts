/** "inactive" is iOS's state under a system dialog and in the app switcher. */
export type AppStatus = "active" | "inactive" | "background";

export interface AppLifecycle {
  getStatus(): AppStatus;
  /** Calls `listener` after each change. Returns a function that unsubscribes. */
  subscribe(listener: (status: AppStatus) => void): () => void;
}
