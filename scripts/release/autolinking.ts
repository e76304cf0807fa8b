import { runExpoTool } from "@/scripts/release/commands";

type AndroidModule = {
  packageName: string;
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
};
type AppleModule = { packageName: string; modules: { class: string }[] };
type ReactNativeLibrary = { platforms: { android: { sourceDir: string } } };

export function resolveAndroidModules(): AndroidModule[] {
  return JSON.parse(runExpoTool("autolinking", ["resolve", "-p", "android", "--json"])).modules;
}

export function resolveAppleModules(): AppleModule[] {
  return JSON.parse(runExpoTool("autolinking", ["resolve", "-p", "apple", "--json"])).modules;
}

/** Returns the Gradle project directory of every autolinked Expo module and React Native library. */
export function listAndroidLibraryDirectories(): string[] {
  const output = runExpoTool("autolinking", ["react-native-config", "-p", "android", "--json"]);
  const libraries: ReactNativeLibrary[] = Object.values(JSON.parse(output).dependencies);
  const projects = [
    ...resolveAndroidModules().flatMap((module) => module.projects ?? []),
    ...libraries.map((library) => library.platforms.android),
  ];
  return [...new Set(projects.map((project) => project.sourceDir))];
}
