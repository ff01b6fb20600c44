import { parseLines } from "@/test/support/import/parseLines";

function parseBirthDates(texts: string[], dateOrder = null) {
  return parseLines(["Surname;DOB", ...texts.map((text) => `Bauer;${text}`)], dateOrder);
}

it.each([
  ["02/11/1959", "14/03/1988", "1959-11-02"],
  ["02/11/1959", "03/14/1988", "1959-02-11"],
  ["01-02-03", "88-03-14", "2001-02-03"],
  ["19591102", "19880314", "1959-11-02"],
  ["1959-11-02", "03/14/1988", "1959-11-02"],
])("reads %j in a file with %j as %s", async (text, otherText, birthDate) => {
  const { rows } = await parseBirthDates([text, otherText]);

  expect(rows[0].fields.birthDate).toBe(birthDate);
});

it("takes the order from another date column", async () => {
  const { rows } = await parseLines(["Surname,DOB,Expiry", "Bauer,02/11/1959,07/23/2031"]);

  expect(rows[0].fields.birthDate).toBe("1959-02-11");
});

it.each([
  [["02/11/1959", "05/01/2001"]],
  [["02/11/1959", "1988-03-14"]],
  [["02/11/1959", "14 Mar 1988"]],
  [["02/11/1959", "31/02/1988"]],
  [["21-07-23"]],
])("requires dateOrder for %j", async (texts) => {
  await expect(parseBirthDates(texts)).rejects.toMatchObject({ code: "dateOrderRequired" });
});

it("needs no dateOrder when each order gives the same dates", async () => {
  const { rows } = await parseBirthDates(["05/05/1970"]);

  expect(rows[0].fields.birthDate).toBe("1970-05-05");
});

it.each([
  ["dmy", "1959-11-02"],
  ["mdy", "1959-02-11"],
])("reads 02/11/1959 with dateOrder %s as %s", async (dateOrder, birthDate) => {
  const { rows } = await parseBirthDates(["02/11/1959"], dateOrder);

  expect(rows[0].fields.birthDate).toBe(birthDate);
});

it("returns the readings of a date that dateOrder decided", async () => {
  const { ambiguousDate } = await parseBirthDates(["05/05/1970", "02/11/1959"], "dmy");

  expect(ambiguousDate).toEqual({
    rowNumber: 3,
    field: "birthDate",
    text: "02/11/1959",
    readings: [
      { dateOrder: "dmy", date: "1959-11-02" },
      { dateOrder: "mdy", date: "1959-02-11" },
    ],
  });
});

it("names a row of each order in a file that mixes them", async () => {
  await expect(parseBirthDates(["14/03/1988", "02/11/1959", "06/30/1974"])).rejects.toThrow(
    "Dates start with the day in row 2, but with the month in row 4."
  );
});

it("rejects a dateOrder that the file contradicts", async () => {
  await expect(parseBirthDates(["02/11/1959", "14/03/1988"], "mdy")).rejects.toThrow(
    "The date in row 3 does not start with the month."
  );
});
