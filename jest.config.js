// A time zone behind UTC exposes code that confuses the local day with the UTC day.
process.env.TZ = "America/New_York";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/$1",
  // Under React Native's export conditions, uuid resolves to an ES module that Jest cannot load.
  "^uuid$": require.resolve("uuid"),
};

module.exports = {
  // With a cold cache, the first test of a file also transforms the modules that load lazily.
  testTimeout: 180_000,
  // The default leaves one core idle, which doubles the duration on two cores.
  maxWorkers: "100%",
  // A worker retains memory from each file that loads the app.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/services/platform/"],
      moduleNameMapper,
    },
    {
      displayName: "native",
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver",
      testMatch: ["<rootDir>/test/**/*.test.tsx", "<rootDir>/test/services/platform/**/*.test.ts"],
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: [
        "<rootDir>/test/setupNativeMocks.ts",
        "<rootDir>/test/setupConsoleCheck.ts",
      ],
      moduleNameMapper,
    },
  ],
};
