import { formatFieldValue, formatFullName, formatListName } from "@/formatting/passengers";

describe.each([
  [{ givenNames: "Maja Linnea", surname: "Åkesson" }, "Maja Linnea Åkesson", "Åkesson, Maja Linnea"],
  [{ givenNames: "FNU", surname: "Sukartinah" }, "Sukartinah", "Sukartinah"],
  [{ givenNames: "Maja", surname: null }, "Maja", "Maja"],
])("the names %j", (names, expectedFullName, expectedListName) => {
  it("formats the full name", () => {
    expect(formatFullName(names)).toBe(expectedFullName);
  });

  it("formats the list name", () => {
    expect(formatListName(names)).toBe(expectedListName);
  });
});

it.each([
  ["birthDate", "1988-03-14", "14 Mar 1988"],
  ["nationality", "SWE", "Sweden · SWE"],
  ["nationality", "UTO", "UTO"],
  ["sex", "F", "Female"],
  ["docType", "P", "Passport"],
  ["cabin", "0412", "0412"],
])("formats the %s %s as %s", (field, value, expected) => {
  expect(formatFieldValue(field, value)).toBe(expected);
});
