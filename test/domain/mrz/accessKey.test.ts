import { buildAccessKey, readAccessKey } from "@/domain/mrz/accessKey";

const FIRST_LINE = "P<GBRTHORNWICK<<ISOLDE<MAE<<<<<<<<<<<<<<<<<<";

describe("readAccessKey", () => {
  it("returns the three values without their check digits", () => {
    const accessKey = readAccessKey([FIRST_LINE, "5382049173GBR8403179F3108228<<<<<<<<<<<<<<04"]);

    expect(accessKey).toEqual({ docNumber: "538204917", birthDate: "840317", docExpiry: "310822" });
  });

  it("keeps the fillers of an unknown birth day", () => {
    const accessKey = readAccessKey([FIRST_LINE, "5382049173GBR8403<<9F3108228<<<<<<<<<<<<<<04"]);

    expect(accessKey.birthDate).toBe("8403<<");
  });

  it("keeps a filler inside docNumber", () => {
    const accessKey = readAccessKey([FIRST_LINE, "AB<4817267GBR8403179F3108228<<<<<<<<<<<<<<06"]);

    expect(accessKey.docNumber).toBe("AB<481726");
  });
});

describe("buildAccessKey", () => {
  it("returns typed values as an MRZ prints them", () => {
    const accessKey = buildAccessKey({
      docNumber: "ga417593",
      birthDate: "1984-03-17",
      docExpiry: "2031-08-22",
    });

    expect(accessKey).toEqual({ docNumber: "GA417593<", birthDate: "840317", docExpiry: "310822" });
  });
});
