import { appendBookingCodeSuffix, generateBookingCode } from "@/domain/bookingCodes";
import { MAX_BOOKING_CODE_LENGTH } from "@/domain/schemas/passenger";

describe("generateBookingCode", () => {
  it.each([
    [0, "PS-00000000"],
    [255, "PS-ZZZZZZZZ"],
  ])("encodes random bytes of value %i as %s", (byte, expected) => {
    expect(generateBookingCode((length) => new Uint8Array(length).fill(byte))).toBe(expected);
  });
});

describe("appendBookingCodeSuffix", () => {
  it("appends the number after a hyphen", () => {
    expect(appendBookingCodeSuffix("NF-1001", 2)).toBe("NF-1001-2");
  });

  it("truncates a code of the maximum length to fit the suffix", () => {
    const bookingCode = "A".repeat(MAX_BOOKING_CODE_LENGTH);

    expect(appendBookingCodeSuffix(bookingCode, 12)).toBe(`${bookingCode.slice(3)}-12`);
  });

  it.each([
    [60, "🚢-1"],
    [61, "-1"],
  ])("does not cut a surrogate pair at index %i", (index, expectedEnd) => {
    const prefix = "A".repeat(index);

    expect(appendBookingCodeSuffix(`${prefix}🚢A`, 1)).toBe(prefix + expectedEnd);
  });
});
