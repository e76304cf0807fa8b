import { useEffect, useState } from "react";
import { loadPreferences, loadSession, type Preferences, type Session } from "@/services/session";
import { NewerSchemaError } from "@/services/storage/storedValue";
import type { Services } from "@/types/services";

interface LaunchResult {
  /** Undefined when the settings are unreadable. */
  preferences?: Preferences;
  /** Undefined when any stored value is unreadable. */
  session?: Session;
  isSchemaNewer: boolean;
}

/** `result` is undefined until the first attempt to read the storage ends. */
export function useLaunch(services: Services): {
  result?: LaunchResult;
  retryLaunch(): Promise<void>;
} {
  const [result, setResult] = useState<LaunchResult>();
  useEffect(() => {
    void attemptLaunch(services).then(setResult);
  }, [services]);
  return { result, retryLaunch: () => attemptLaunch(services).then(setResult) };
}

async function attemptLaunch(services: Services): Promise<LaunchResult> {
  let preferences: Preferences | undefined;
  try {
    preferences = await loadPreferences(services);
    return { preferences, session: await loadSession(services, preferences), isSchemaNewer: false };
  } catch (error) {
    return { preferences, isSchemaNewer: error instanceof NewerSchemaError };
  }
}
