import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { difference, partition, uniq } from "es-toolkit";
import { dependencies } from "@/package.json";
import { runExpo } from "@/test/release/runExpo";

type ManifestElement = Record<"$", Record<string, string>>;

const { ios, android } = JSON.parse(runExpo(["expo", "config", "--type", "introspect", "--json"]))._internal
  .modResults;
const { manifest } = android.manifest;

/** Gradle merges the manifests of the libraries into the generated one. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((packageName) => join("node_modules", packageName, "android/src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path))
    .flatMap(
      (path) => readFileSync(path, "utf8").match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? []
    );
}

function listPermissionNames(elements: ManifestElement[]): (string | undefined)[] {
  return elements.map((element) => element.$["android:name"]);
}

describe("iOS configuration", () => {
  it("has the NFC tag entitlement", () => {
    expect(ios.entitlements["com.apple.developer.nfc.readersession.formats"]).toEqual(["TAG"]);
  });

  it("selects the passport application", () => {
    expect(ios.infoPlist["com.apple.developer.nfc.readersession.iso7816.select-identifiers"]).toEqual([
      "A0000002471001",
    ]);
  });

  it("has a text of its own for exactly the permissions in use", () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

    expect(Object.fromEntries(descriptions)).toEqual({
      NFCReaderUsageDescription: expect.stringMatching(/^Pierside /),
      NSCameraUsageDescription: expect.stringMatching(/^Pierside /),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Pierside /),
    });
  });

  it("enables SQLCipher", () => {
    expect(ios.podfileProperties["expo.sqlite.useSQLCipher"]).toBe("true");
  });
});

describe("Android configuration", () => {
  it("requests exactly the permissions in use", () => {
    const [blocked, requested] = partition<ManifestElement>(
      manifest["uses-permission"],
      (element) => element.$["tools:node"] === "remove"
    );

    const permissions = difference(
      uniq([...listPermissionNames(requested), ...listLibraryPermissions()]),
      listPermissionNames(blocked)
    );

    expect(permissions.sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      // expo-screen-capture fails to load on Android 14 without it.
      "android.permission.DETECT_SCREEN_CAPTURE",
      "android.permission.INTERNET",
      "android.permission.NFC",
      "android.permission.VIBRATE",
    ]);
  });

  it("disables backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("enables SQLCipher", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "expo.sqlite.useSQLCipher",
      value: "true",
    });
  });
});
