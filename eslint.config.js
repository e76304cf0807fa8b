const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const RELEASE_FILES = [
  "index.ts",
  "{app,components,hooks,context,services,constants,types,modules,widgets}/**/*.{ts,tsx}",
];
const NETWORK_APIS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_METHODS = [...NETWORK_APIS, "sendBeacon", "downloadFileAsync", "uploadAsync"];
const NETWORK_MESSAGE = "App code must not use network APIs.";

const NETWORK_IMPORTS = [
  { name: "expo/fetch", message: NETWORK_MESSAGE },
  {
    name: "expo-sharing",
    importNames: ["useIncomingShare", "getResolvedSharedPayloadsAsync"],
    message: NETWORK_MESSAGE,
  },
  {
    name: "expo-notifications",
    importNames: ["getExpoPushTokenAsync", "getDevicePushTokenAsync"],
    message: NETWORK_MESSAGE,
  },
];
const DEVICE_IMPORTS = {
  regex: "^(react$|react-native|@react-native|@react-navigation|expo|@expo)",
  message: "Services outside services/platform must run in plain Node.",
};

/** Returns a config that forbids `files` to import from `directories`, dev/, test/ and scripts/. */
function restrictImports(files, directories, extraPatterns = []) {
  const layerPattern = {
    regex: `^(@/|(\\.\\./)+)(${[...directories, "dev", "test", "scripts"].join("|")})/`,
    message: "Imports run one way: app, components, hooks, context, services, types.",
  };
  const options = { paths: NETWORK_IMPORTS, patterns: [layerPattern, ...extraPatterns] };
  return { files, rules: { "no-restricted-imports": ["error", options] } };
}

const ADAPTERS = ["services/platform", "modules", "widgets"];
const UI_LAYERS = ["app", "components", "hooks", "context"];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/", "dev/public/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: RELEASE_FILES,
    rules: {
      // Logs must never hold the user's text, so app code does not log.
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...NETWORK_APIS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
    },
  },
  restrictImports(["index.ts"], []),
  restrictImports(["app/**"], ADAPTERS),
  restrictImports(["components/**"], ["app", ...ADAPTERS]),
  restrictImports(["hooks/**"], ["app", "components", ...ADAPTERS]),
  restrictImports(["context/**"], ["app", "components", "hooks", ...ADAPTERS]),
  restrictImports(["services/**"], [...UI_LAYERS, ...ADAPTERS], [DEVICE_IMPORTS]),
  restrictImports(["services/platform/**", "modules/**", "widgets/**"], UI_LAYERS),
  restrictImports(["types/**", "constants/**"], [...UI_LAYERS, "services", ...ADAPTERS]),
]);
