import { formatFieldList } from "@/formatting/fieldLists";

describe("formatFieldList", () => {
  it.each([
    [["birthDate"], "Date of birth"],
    [["birthDate", "docNumber"], "Date of birth and passport number"],
    [["surname", "birthDate", "docNumber"], "Surname, date of birth and passport number"],
  ] as const)("formats %j", (fields, expectedText) => {
    expect(formatFieldList(fields)).toBe(expectedText);
  });
});
