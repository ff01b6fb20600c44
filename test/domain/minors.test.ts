import { buildNotes, isMinor, parseNotes } from "@/domain/minors";

describe("isMinor", () => {
  it.each([
    [true, "2009-06-04"],
    [false, "2009-06-03"],
    [false, null],
  ])("returns %s for the birthDate %s when the voyage starts on 2027-06-03", (expected, birthDate) => {
    expect(isMinor(birthDate, { startDate: "2027-06-03" })).toBe(expected);
  });
});

describe("parseNotes", () => {
  it.each([
    "Accompanying adult: Eva Berg",
    "ACCOMPANYING ADULT:Eva Berg",
    "Accompanied by Eva Berg",
    "accompanied by: Eva Berg",
    "Nut allergy\n  Accompanying adult: Eva Berg ",
  ])("finds the adult in %j", (notes) => {
    expect(parseNotes(notes).accompanyingAdult).toBe("Eva Berg");
  });

  it("accepts a name in any script", () => {
    expect(parseNotes("Accompanying adult: 中森由紀").accompanyingAdult).toBe("中森由紀");
  });

  it.each([
    null,
    "Nut allergy",
    "Not accompanied by an adult",
    "Unaccompanied by parents",
    "Accompanying adult:",
    "Accompanying adult:\nNut allergy",
    "Accompanying adult: -",
    "Accompanying adult: none",
    "Accompanied by nobody",
  ])("finds no adult in %j", (notes) => {
    expect(parseNotes(notes).accompanyingAdult).toBeNull();
  });

  it("returns the remaining lines as otherNotes", () => {
    expect(parseNotes("Nut allergy\nAccompanied by Eva Berg\nLate dining").otherNotes).toBe(
      "Nut allergy\nLate dining"
    );
  });
});

describe("buildNotes", () => {
  it.each([
    ["Eva Berg", "Nut allergy", "Accompanying adult: Eva Berg\nNut allergy"],
    ["Eva Berg", "", "Accompanying adult: Eva Berg"],
    [null, "Nut allergy", "Nut allergy"],
  ])("combines the adult %j with the notes %j", (accompanyingAdult, otherNotes, expected) => {
    expect(buildNotes({ accompanyingAdult, otherNotes })).toBe(expected);
  });
});
