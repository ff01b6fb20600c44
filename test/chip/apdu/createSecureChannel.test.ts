import { buildOddReadBinary, buildReadBinary } from "@/chip/apdu/commands";
import { createSecureChannel } from "@/chip/apdu/createSecureChannel";
import { AES_128, TRIPLE_DES } from "@/chip/crypto/cipherSuites";
import { ProtocolError } from "@/chip/errors";
import { decodeCommand, encodeResponse } from "@/dev/chip/chipApdus";
import { formatHex, parseHex } from "@/test/chip/support/hex";
import { createScriptedChannel } from "@/test/chip/support/transports";
import vectors from "@/test/chip/support/vectors.json";

const { bac, tripleDesMessaging, aesMessaging } = vectors;
const READ_COMMAND = buildReadBinary(0, 6);
const CRYPTOGRAM = "871101496C26D36306679609665A385C54DB37";

function openChannel(
  cipherSuite,
  { encryptionKey, macKey, sendSequenceCounter = "00".repeat(16) },
  responses
) {
  const { channel, hexCommands } = createScriptedChannel(responses);
  const session = {
    cipherSuite,
    encryptionKey: parseHex(encryptionKey),
    macKey: parseHex(macKey),
    sendSequenceCounter: parseHex(sendSequenceCounter),
  };
  return { channel: createSecureChannel(channel, session), hexCommands };
}

describe("secure messaging with 3DES, ICAO 9303-11 Appendix D.4", () => {
  const { exchanges } = tripleDesMessaging;

  it("reproduces the published exchanges", async () => {
    const { channel, hexCommands } = openChannel(
      TRIPLE_DES,
      bac,
      exchanges.map(({ response }) => response)
    );

    for (const { plainCommand, command, plainResponse } of exchanges) {
      const response = await channel.sendCommand(decodeCommand(parseHex(plainCommand)));

      expect(hexCommands.at(-1)).toBe(command);
      expect(formatHex(encodeResponse(response))).toBe(plainResponse);
    }
  });
});

describe("secure messaging with AES", () => {
  it.each(aesMessaging.commands)("protects command $plainCommand", async ({ plainCommand, command }) => {
    const { channel, hexCommands } = openChannel(AES_128, aesMessaging, ["6A82"]);

    await channel.sendCommand(decodeCommand(parseHex(plainCommand)));

    expect(hexCommands).toEqual([command]);
  });

  it("encrypts the data of INS B1 in tag 85 without a padding indicator", async () => {
    const { channel, hexCommands } = openChannel(AES_128, aesMessaging, ["6A82"]);

    await channel.sendCommand(buildOddReadBinary(0x80_00, 200));

    expect(hexCommands[0]).toMatch(/^0CB100001F8510.{32}9701CB8E08.{16}00$/);
  });
});

describe("protected responses", () => {
  // The published responses use counter 1, which is reached after the increments for the command and the response.
  const session = { ...aesMessaging, sendSequenceCounter: "FF".repeat(16) };

  it.each(aesMessaging.responses)("decodes to $plainResponse", async ({ response, plainResponse }) => {
    const { channel } = openChannel(AES_128, session, [response]);

    expect(formatHex(encodeResponse(await channel.sendCommand(READ_COMMAND)))).toBe(plainResponse);
  });

  it.each([
    ["a wrong MAC", `${CRYPTOGRAM} 99029000 8E080000000000000000 9000`],
    ["a truncated MAC", `${CRYPTOGRAM} 99029000 8E04B7E9ED2A 9000`],
    ["a missing MAC", `${CRYPTOGRAM} 99029000 9000`],
    ["a cryptogram after the MAC", `99029000 8E08087631D746F87272 ${CRYPTOGRAM} 9000`],
    ["plain data with 6282", "05060708090A 6282"],
    ["a plain 9000", "9000"],
  ])("rejects %s", async (_, response) => {
    const { channel } = openChannel(AES_128, session, [response]);

    await expect(channel.sendCommand(READ_COMMAND)).rejects.toThrow(ProtocolError);
  });

  it("rejects a replayed response", async () => {
    const { response } = aesMessaging.responses[1];
    const { channel } = openChannel(AES_128, session, [response, response]);
    await channel.sendCommand(READ_COMMAND);

    await expect(channel.sendCommand(READ_COMMAND)).rejects.toThrow("MAC is incorrect");
  });
});
