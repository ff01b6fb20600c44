import { readFileSync } from "node:fs";
import { join } from "node:path";
import { TEST_LOGINS } from "@/dev/testLogins";
import { runExpo } from "@/test/release/runExpo";

const OUTPUT_DIRECTORY = "build/release";
const NON_PRODUCTION_MODULE_PATTERN =
  /^\/(dev|test|e2e|bench|server|node_modules\/(pierside-dev|react-native-web))\//;

function readOutputFile(path: string): Buffer {
  return readFileSync(join(OUTPUT_DIRECTORY, path));
}

function getBundlePath(platform: string): string {
  return JSON.parse(readOutputFile("metadata.json").toString()).fileMetadata[platform].bundle;
}

function listModulePaths(platform: string): string[] {
  return JSON.parse(readOutputFile(`${getBundlePath(platform)}.map`).toString()).sources;
}

beforeAll(() => {
  runExpo([
    "expo",
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ]);
});

describe.each(["ios", "android"])("%s bundle", (platform) => {
  it.each(["/adapters/encryptedDatabaseFile.ts", "/adapters/nfcReader.ts", "/app/sign-in.tsx"])(
    "contains %s",
    (modulePath) => {
      expect(listModulePaths(platform)).toContain(modulePath);
    }
  );

  it("contains no development, test or server module", () => {
    expect(listModulePaths(platform).filter((path) => NON_PRODUCTION_MODULE_PATTERN.test(path))).toEqual([]);
  });

  it("contains no test login", () => {
    const bundle = readOutputFile(getBundlePath(platform));
    const credentials = Object.values(TEST_LOGINS).flatMap(({ email, password }) => [email, password]);

    // The sign-in heading shows that strings can be found in the bytecode.
    expect(["Staff sign-in", ...credentials].filter((text) => bundle.includes(text))).toEqual([
      "Staff sign-in",
    ]);
  });
});
