import { calculateCheckDigit } from "@/domain/mrz/checkDigit";

describe("calculateCheckDigit", () => {
  it.each([
    ["538204917", "3"],
    ["C4TR7X21K", "5"],
    ["AB<481726", "7"],
    ["Z", "5"],
    ["<<<<<<", "0"],
  ])("maps %s to %s", (text, expected) => {
    expect(calculateCheckDigit(text)).toBe(expected);
  });
});
