import { createHttpTransport } from "@/adapters/createHttpTransport";

describe("createHttpTransport", () => {
  it.each(["http://api.example.com", "api.example.com", "httpsapi.example.com"])(
    "rejects %s in a release build",
    (baseUrl) => {
      expect(() => createHttpTransport(baseUrl, { isRelease: true })).toThrow("must start with https://");
    }
  );

  it.each([
    ["https://api.example.com", true],
    ["http://localhost:4000", false],
  ])("accepts %s when isRelease is %s", (baseUrl, isRelease) => {
    expect(createHttpTransport(baseUrl, { isRelease }).baseUrl).toBe(baseUrl);
  });

  it("names the missing setting", () => {
    expect(() => createHttpTransport(undefined, { isRelease: false })).toThrow(
      "EXPO_PUBLIC_API_URL is not set"
    );
  });
});
