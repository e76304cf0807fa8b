import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

/** Functions that throw on failure, keyed by the statement that each one verifies. */
export type Checks = Record<string, () => void | Promise<void>>;

/** Runs every check and prints its result. Any failure sets the exit code to 1. */
export async function runChecks(checks: Checks): Promise<void> {
  for (const [statement, check] of Object.entries(checks)) {
    try {
      await check();
      console.log(`PASS ${statement}`);
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      console.error(`FAIL ${statement}\n${message.replace(/^/gm, "     ")}`);
      process.exitCode = 1;
    }
  }
}

/** Fails with `message`, followed by one line for each of `violations`, unless there are none. */
export function assertNoViolations(violations: string[], message: string): void {
  assert.ok(violations.length === 0, [message, ...violations].join("\n  "));
}

export function assertFileContains(filePath: string, ...expectedTexts: string[]): void {
  const content = readFileSync(filePath, "utf8");
  const missingTexts = expectedTexts.filter((text) => !content.includes(text));
  assertNoViolations(missingTexts, `${filePath} does not contain:`);
}
