const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};
const roots = ["<rootDir>/src", "<rootDir>/test"];

module.exports = {
  maxWorkers: "100%",
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      // Keeps modern syntax, which Node runs faster than Babel's replacements.
      transform: {
        "\\.[jt]sx?$": ["babel-jest", { caller: { isServer: true } }],
      },
      moduleNameMapper,
      roots,
    },
    {
      displayName: "components",
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver.js",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/setUpComponents.ts"],
      testMatch: ["**/*.test.tsx"],
      moduleNameMapper,
      roots,
    },
  ],
};
