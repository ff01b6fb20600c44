import { buildAllowedEvent } from "@/adapters/crashReports/buildAllowedEvent";

function getAllowedFrames(frames) {
  return buildAllowedEvent({ exception: { values: [{ stacktrace: { frames } }] } }).exception.values[0]
    .stacktrace.frames;
}

describe("buildAllowedEvent", () => {
  it("keeps only the position of a frame in the bundle", () => {
    const position = { filename: "app:///main.jsbundle", lineno: 1, colno: 4711 };

    expect(getAllowedFrames([{ ...position, function: "Åkesson", vars: { surname: "Åkesson" } }])).toEqual([
      position,
    ]);
  });

  it("drops a frame outside the bundle", () => {
    expect(getAllowedFrames([{ filename: "app:///search?q=akesson", lineno: 1 }])).toEqual([]);
  });

  it.each(["message", "request", "breadcrumbs", "contexts", "extra", "user", "transaction"])(
    "drops the member %s",
    (key) => {
      expect(buildAllowedEvent({ [key]: "Åkesson" })).not.toHaveProperty(key);
    }
  );
});
