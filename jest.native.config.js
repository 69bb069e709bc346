const { projects } = require("./jest.config");

// Separate from `npm test`, because these tests need the Swift and Kotlin
// compilers. The timeout includes a first build.
module.exports = {
  ...projects[0],
  displayName: "native",
  testMatch: ["**/*.conformance.ts"],
  testTimeout: 900_000,
  verbose: false,
};
