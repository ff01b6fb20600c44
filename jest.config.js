const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

/** Packages that ship only ES modules, which Jest must compile. */
const ES_MODULE_PACKAGES = ["@noble", "@peculiar", "@scure", "asn1js", "micro-rsa-dsa-dh"];
const REACT_NATIVE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@sentry/react-native",
  "@shopify/flash-list",
  "standard-navigation",
];

function createIgnorePatterns(compiledPackages) {
  return [`/node_modules/(?!(${compiledPackages.join("|")}))`];
}

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test"],
    testMatch: ["**/*.test.tsx"],
    moduleNameMapper,
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpScreenTests.ts"],
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "jest", platform } }],
    },
    transformIgnorePatterns: createIgnorePatterns([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  };
}

const nodeProject = {
  displayName: "node",
  testEnvironment: "node",
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.ts"],
  moduleNameMapper,
  transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
};

module.exports = {
  projects: [nodeProject, createScreenProject("ios"), createScreenProject("android")],
  // The first screen test of a file compiles the whole app when the transform cache is empty.
  testTimeout: 120_000,
  // Each screen test file loads the whole app, so workers are replaced before they run out of memory.
  workerIdleMemoryLimit: "1500MB",
};
