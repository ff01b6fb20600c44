import { searchCountries } from "@/formatting/searchCountries";

describe("searchCountries", () => {
  it.each([
    ["swe", "SWE"],
    ["aut", "AUT"],
    ["ger", "DEU"],
    ["UK", "GBR"],
    ["turkiye", "TUR"],
    ["Turkey", "TUR"],
    ["zealand ", "NZL"],
    ["stateless", "XXA"],
  ])("ranks the best match for %j first", (query, expectedCode) => {
    expect(searchCountries(query)[0]?.code).toBe(expectedCode);
  });

  it("lists preferredCode before the alphabetical list", () => {
    const names = searchCountries("", "ITA").map(({ name }) => name);

    expect(names.slice(0, 3)).toEqual(["Italy", "Afghanistan", "Åland Islands"]);
  });

  it("returns nothing for an unknown name", () => {
    expect(searchCountries("Atlantis", "ITA")).toEqual([]);
  });
});
