import { listDateReadings } from "@/domain/listDateReadings";

describe("listDateReadings", () => {
  it.each([
    "1988-03-14",
    "1988/3/14",
    "14.03.1988",
    "14. 3. 1988",
    "14/03/1988",
    "3/14/1988",
    "14 Mar 1988",
    "14 March 1988",
    "Mar 14, 1988",
    "14MAR1988",
    "14-Mar-1988",
    " 1988-03-14 ",
  ])("reads %j as 1988-03-14", (text) => {
    expect(listDateReadings(text)).toEqual(["1988-03-14"]);
  });

  it("lists the day-first reading of an ambiguous date first", () => {
    expect(listDateReadings("02/11/1959")).toEqual(["1959-11-02", "1959-02-11"]);
  });

  it.each([
    ["1959-11-02", "1959-11-02"],
    ["2 Nov 1959", "1959-11-02"],
    ["2 Sept 1959", "1959-09-02"],
    ["05/05/1959", "1959-05-05"],
    ["29.02.2000", "2000-02-29"],
  ])("has one reading of %s", (text, expected) => {
    expect(listDateReadings(text)).toEqual([expected]);
  });

  it.each([
    "",
    "1988",
    "0314",
    "19880314",
    "14.03",
    "14.03.88",
    "31.02.1988",
    "29.02.1900",
    "1988-14-03",
    "14.03.0988",
    "14 Ma 1988",
    "14 Maria 1988",
    "14.03.1988 Berg",
    "NF-2041-7",
  ])("has no reading of %j", (text) => {
    expect(listDateReadings(text)).toEqual([]);
  });
});
