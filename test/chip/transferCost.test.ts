import { countRereadBlocks, recordTransferCommands } from "@/test/chip/support/transferCost";

describe("transfer of DG1, a 20 KB DG2, a 2 KB EF.SOD", () => {
  it.each([
    [29, 65_279],
    [106, 261],
    [110, 253],
  ])("takes %i APDUs at maxTransceiveLength %i", async (expectedCount, maxTransceiveLength) => {
    expect(await recordTransferCommands({ maxTransceiveLength })).toHaveLength(expectedCount);
  });

  it.each([261, 65_279])(
    "rereads one block after tag loss at 80%% with maxTransceiveLength %i",
    async (maxTransceiveLength) => {
      const commands = await recordTransferCommands({ maxTransceiveLength, tagLossFractions: [0.8] });

      expect(countRereadBlocks(commands)).toBe(1);
    }
  );
});
