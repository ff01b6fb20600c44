import { getNameCorrections } from "@/domain/names/getNameCorrections";

describe("getNameCorrections", () => {
  it.each([
    [{ surname: "AAKESSON", givenNames: "MAJA" }, {}],
    [{ surname: "AAKESSON", givenNames: "ANNA LENA" }, { givenNames: "Anna Lena" }],
    [
      { surname: "BERG", givenNames: "FNU" },
      { surname: "Berg", givenNames: "FNU" },
    ],
    [{}, {}],
  ])("corrects Maja Åkesson from the passport name %j with %j", (passportName, expectedCorrections) => {
    const recordName = { surname: "Åkesson", givenNames: "Maja" };

    expect(getNameCorrections(recordName, passportName)).toEqual(expectedCorrections);
  });
});
