import { typedDateSchema } from "@/domain/schemas/typedDate";

describe("typedDateSchema", () => {
  it.each([
    ["14 Mar 1988", "1988-03-14"],
    ["14/03/1988", "1988-03-14"],
    ["1988-04-03", "1988-04-03"],
    ["04.04.1988", "1988-04-04"],
  ])("parses %s as %s", (text, expectedDate) => {
    expect(typedDateSchema.parse(text)).toBe(expectedDate);
  });

  it("names both readings of an ambiguous date", () => {
    const { error } = typedDateSchema.safeParse("03/04/1988");

    expect(error?.issues).toMatchObject([{ message: "3 April or 4 March? Type the month as a word" }]);
  });

  it.each(["", "31 Feb 1988", "14 Mar 88", "tomorrow"])("rejects %j with an example", (text) => {
    const { error } = typedDateSchema.safeParse(text);

    expect(error?.issues).toMatchObject([{ message: "Enter a date like 14 Mar 1988" }]);
  });
});
