import { CAPTURE_TOURS } from "./captureTours";
import { JOURNAL_TOURS } from "./journalTours";
import { SETTINGS_TOURS } from "./settingsTours";

export const TOURS = Object.entries({ ...JOURNAL_TOURS, ...CAPTURE_TOURS, ...SETTINGS_TOURS });

/** Longer than any transition or debounce in the app. */
export const SETTLE_DELAY_MS = 600;
