import {
  type ConfigPlugin,
  IOSConfig,
  withXcodeProject,
  type XcodeProject,
} from "expo/config-plugins";

type Reference = { value: string; comment?: string };

const MANIFEST_NAME = "PrivacyInfo.xcprivacy";

/** Returns the Resources build phase of the target `targetId`, and creates it if there is none. */
function ensureResourcesPhase(project: XcodeProject, targetId: string): { files: Reference[] } {
  const resourcesPhases = project.hash.project.objects.PBXResourcesBuildPhase;
  const targetPhases: Reference[] = project.pbxNativeTargetSection()[targetId].buildPhases;
  const phase = targetPhases.find(({ value }) => value in resourcesPhases);
  return phase
    ? resourcesPhases[phase.value]
    : project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetId).buildPhase;
}

function addManifestToTarget(project: XcodeProject, targetId: string, fileId: string): void {
  const { files } = ensureResourcesPhase(project, targetId);
  const comment = `${MANIFEST_NAME} in Resources`;
  if (files.some((file) => file.comment === comment)) return;

  const buildFileId = project.generateUuid();
  project.pbxBuildFileSection()[buildFileId] = { isa: "PBXBuildFile", fileRef: fileId };
  files.push({ value: buildFileId, comment });
}

/**
 * Bundles the app's privacy manifest with the widget and share extensions. Both use UserDefaults,
 * which Apple requires each bundle to declare. Mods run in reverse order, so app.json must list
 * this plugin before expo-sharing and expo-widgets, which create the targets.
 */
const withExtensionPrivacyManifests: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const appFiles: Reference[] = project.pbxGroupByName(modConfig.modRequest.projectName).children;
    const manifest = appFiles.find(({ comment }) => comment === MANIFEST_NAME);
    if (!manifest) {
      throw new Error(
        `The app target has no ${MANIFEST_NAME}. Set ios.privacyManifests in app.json.`,
      );
    }
    for (const [targetId, target] of IOSConfig.Target.getNativeTargets(project)) {
      if (IOSConfig.Target.isTargetOfType(target, IOSConfig.Target.TargetType.EXTENSION)) {
        addManifestToTarget(project, targetId, manifest.value);
      }
    }
    return modConfig;
  });

export default withExtensionPrivacyManifests;
