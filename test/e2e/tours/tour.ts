import type { Page } from "@playwright/test";

/** Drives the app through several states, and calls `inspectState` in each. */
export type Tour = (page: Page, inspectState: (name: string) => Promise<void>) => Promise<void>;
