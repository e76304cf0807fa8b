import { spawnSync } from "node:child_process";
import { mkdtempSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const PROJECT_DIRECTORY = join(__dirname, "../..");

/** Runs one of the expo package's executables offline and returns its stdout. Throws if it fails. */
export function runExpoTool(
  tool: "cli" | "autolinking",
  args: string[],
  cwd = PROJECT_DIRECTORY,
): string {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve(`expo/bin/${tool}`), ...args],
    {
      cwd,
      encoding: "utf8",
      maxBuffer: Infinity,
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  if (status !== 0) {
    throw new Error(`Expo ${tool} "${args.join(" ")}" exited with ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}

/** Creates a directory outside the checkout that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = realpathSync(mkdtempSync(join(tmpdir(), "keepline-")));
  process.on("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
