import { createSimulatedChip } from "@/dev/chip/createSimulatedChip";
import { formatHex, parseHex } from "@/test/chip/support/hex";
import { buildFiles } from "@/test/chip/support/passports";
import { createScriptedRandom } from "@/test/chip/support/transports";
import vectors from "@/test/chip/support/vectors.json";

async function sendCommands(chip, hexCommands) {
  await chip.connect();
  const hexResponses: string[] = [];
  for (const command of hexCommands) {
    hexResponses.push(formatHex(await chip.transceive(parseHex(command))));
  }
  return hexResponses;
}

describe("createSimulatedChip", () => {
  it.each([vectors.bac, vectors.paceEcdh])(
    "sends the responses of $source",
    async ({ cardAccess = "", accessKey, chipRandomValues, exchanges }) => {
      const getRandomBytes = createScriptedRandom(chipRandomValues);
      const chip = createSimulatedChip({ cardAccess: parseHex(cardAccess) }, { accessKey, getRandomBytes });

      const responses = await sendCommands(
        chip,
        exchanges.map(({ command }) => command)
      );

      expect(responses).toEqual(exchanges.map(({ response }) => response));
    }
  );

  it("rejects a read of DG1 without authentication", async () => {
    const responses = await sendCommands(createSimulatedChip(buildFiles()), [
      "00A4020C 02 0101",
      "00B00000 04",
    ]);

    expect(responses).toEqual(["9000", "6982"]);
  });
});
