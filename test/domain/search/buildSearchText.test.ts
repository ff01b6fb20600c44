import { BLANK_PASSENGER_FIELDS } from "@/domain/schemas/passenger";
import { appendCabinToken, buildSearchText } from "@/domain/search/buildSearchText";
import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import { buildPassengerFields } from "@/test/support/builders";

const MULLER_SPELLINGS = ["Müller", "Mueller", "Muller"];

/** Evaluates `query` as the `LIKE` conditions of the device and the server do. */
function isMatch(query, searchText) {
  const terms = parseSearchQuery(query);
  return (
    terms.length > 0 && terms.every((alternatives) => alternatives.some((text) => searchText.includes(text)))
  );
}

describe("buildSearchText", () => {
  it.each(MULLER_SPELLINGS.flatMap((query) => MULLER_SPELLINGS.map((surname) => [query, surname])))(
    "matches the query %s to the surname %s",
    (query, surname) => {
      expect(isMatch(query, buildSearchText(buildPassengerFields({ surname })))).toBe(true);
    }
  );

  it.each([
    ["AKESSON", { surname: "Åkesson" }],
    ["åkesson", { surname: "AAKESSON" }],
    ["linnea akes", { surname: "Åkesson", givenNames: "Maja Linnea" }],
    ["Akesson,Maja", { surname: "Åkesson", givenNames: "Maja" }],
    ["AKESSON/MAJA", { surname: "Åkesson", givenNames: "Maja" }],
    ["kess", { surname: "Åkesson" }],
    ["Mu\u0308ller", { surname: "Mueller" }],
    ["ORourke", { surname: "O'Rourke" }],
    ["O Rourke", { surname: "O'Rourke" }],
    ["O’Rourke", { surname: "O Rourke" }],
    ["vanderberg", { surname: "van der Berg" }],
    ["van der Berg", { surname: "Vanderberg" }],
    ["pawel", { givenNames: "Paweł" }],
    ["Paweł", { givenNames: "Pawel" }],
    ["weiss", { surname: "Weiß" }],
    ["isil", { givenNames: "Işıl" }],
    ["djordje", { givenNames: "Đorđe" }],
    ["nguyen", { surname: "Nguyễn" }],
    ["федор", { surname: "Фёдорова" }],
    ["fedorova", { surname: "Фёдорова" }],
    ["ΝΙΚΟΣ", { givenNames: "Νίκος" }],
    ["papadopoulos", { surname: "Παπαδόπουλος" }],
    ["中森", { surname: "中森", givenNames: "由紀" }],
    ["中森由紀", { surname: "中森", givenNames: "由紀" }],
    ["김민준", { surname: "김", givenNames: "민준" }],
    ["शर्मा", { surname: "शर्मा" }],
    ["nf20417", { bookingCode: "NF-20417" }],
    ["NF-20417", { bookingCode: "NF20417" }],
    ["AA 3018275", { docNumber: "AA3018275" }],
    ["ａａ３０１８", { docNumber: "AA3018275" }],
    ["1988-03-14", { birthDate: "1988-03-14" }],
    ["14.03.1988", { birthDate: "1988-03-14" }],
    ["14/03/1988", { birthDate: "1988-03-14" }],
    ["14 Mar 1988", { birthDate: "1988-03-14" }],
    ["02/11/1959", { birthDate: "1959-11-02" }],
    ["02/11/1959", { birthDate: "1959-02-11" }],
    ["May Mar 14, 1988 Berg", { surname: "Berg", givenNames: "May", birthDate: "1988-03-14" }],
    ["berg", { ...BLANK_PASSENGER_FIELDS, surname: "Berg" }],
  ])("matches the query %j to %j", (query, fields) => {
    expect(isMatch(query, buildSearchText(buildPassengerFields(fields)))).toBe(true);
  });

  it.each([
    ["akesson erik", { surname: "Åkesson", givenNames: "Maja" }],
    ["lian", { surname: "Li", givenNames: "Anna" }],
    ["joe", { givenNames: "John" }],
    ["aaron", { givenNames: "Sharon" }],
    ["mul", { givenNames: "Samuel" }],
    ["田中", { surname: "中森" }],
    ["1988", { birthDate: "1988-03-14" }],
    ["0314", { birthDate: "1988-03-14" }],
    ["Berg 15.03.1988", { surname: "Berg", birthDate: "1988-03-14" }],
    ["8042", { cabin: "8042" }],
    ["null", BLANK_PASSENGER_FIELDS],
  ])("does not match the query %j to %j", (query, fields) => {
    expect(isMatch(query, buildSearchText(buildPassengerFields(fields)))).toBe(false);
  });
});

describe("appendCabinToken", () => {
  it.each([
    ["1988", { cabin: "1988" }],
    ["b214", { cabin: "B-214" }],
    ["8042 berg", { cabin: "8042", surname: "Berg" }],
  ])("matches the query %j to %j", (query, fields) => {
    const searchText = appendCabinToken(buildSearchText(buildPassengerFields(fields)), fields.cabin);

    expect(isMatch(query, searchText)).toBe(true);
  });
});
