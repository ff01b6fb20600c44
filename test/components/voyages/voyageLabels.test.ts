import { formatPassengerCount } from "@/components/voyages/voyageLabels";

describe("formatPassengerCount", () => {
  it.each([
    [0, "No passengers"],
    [1, "1 passenger"],
    [2040, "2,040 passengers"],
  ])("formats a total of %i as %s", (total, expectedText) => {
    expect(formatPassengerCount({ total })).toBe(expectedText);
  });
});
