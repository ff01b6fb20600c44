import { assert, constantFrom, integer, property, string } from "fast-check";
import { wrapText } from "@/reports/layout/wrapText";

it.each([
  ["keeps short text on one line", "Berg, Ada", ["Berg, Ada"]],
  ["breaks between words", "1234567 1234567", ["1234567 ", "1234567"]],
  ["breaks at each line feed", "a\n\nb", ["a\n", "\n", "b"]],
  ["starts an overlong word on a new line", "a 1234567890", ["a ", "12345678", "90"]],
  ["allows a full em for an ideograph", "山田太郎花子", ["山田太郎", "花子"]],
  ["keeps a surrogate pair whole", "𠮷𠮷𠮷𠮷𠮷", ["𠮷𠮷𠮷𠮷", "𠮷"]],
])("%s", (_title, text, expected) => {
  expect(wrapText(text, 5)).toEqual(expected);
});

it("loses no character", () => {
  const texts = string({
    unit: constantFrom("a", "W", " ", "\n", "\t", "山", "𠮷", "\u0301"),
    size: "medium",
  });

  assert(
    property(texts, integer({ min: 1, max: 20 }), (text, maxWidthEm) => {
      expect(wrapText(text, maxWidthEm).join("")).toBe(text);
    }),
    { seed: 20_270_603 }
  );
});
