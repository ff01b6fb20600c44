import { deriveBacKeys } from "@/chip/access/bacMessages";
import { establishBacSession } from "@/chip/access/establishBacSession";
import { hashAccessKey } from "@/chip/access/hashAccessKey";
import { AccessDeniedError, ProtocolError } from "@/chip/errors";
import { flipBits, formatHex, parseHex } from "@/test/chip/support/hex";
import { createScriptedChannel, createScriptedRandom } from "@/test/chip/support/transports";
import vectors from "@/test/chip/support/vectors.json";

const { bac, keySeeds } = vectors;
const [CHALLENGE_RESPONSE, AUTHENTICATION_RESPONSE] = bac.exchanges.map(({ response }) => response);

function clearParityBits(key) {
  return key.map((byte) => byte & 0xfe);
}

async function runBac(
  responses = [CHALLENGE_RESPONSE, AUTHENTICATION_RESPONSE],
  randomValues = bac.terminalRandomValues
) {
  const { channel, hexCommands } = createScriptedChannel(responses);
  const getRandomBytes = createScriptedRandom(randomValues);
  const session = await establishBacSession({
    plainChannel: channel,
    accessKey: bac.accessKey,
    getRandomBytes,
  });
  return { session, hexCommands };
}

describe("BAC, ICAO 9303-11 Appendix D", () => {
  it.each(keySeeds.cases)(
    "derives the key seed of docNumber $accessKey.docNumber",
    ({ accessKey, keySeed }) => {
      expect(formatHex(hashAccessKey(accessKey).subarray(0, 16))).toBe(keySeed);
    }
  );

  it("derives the access keys", () => {
    const { encryptionKey, macKey } = deriveBacKeys(bac.accessKey);

    expect(clearParityBits(encryptionKey)).toEqual(clearParityBits(parseHex(bac.accessEncryptionKey)));
    expect(clearParityBits(macKey)).toEqual(clearParityBits(parseHex(bac.accessMacKey)));
  });

  it("sends the published commands", async () => {
    const { hexCommands } = await runBac();

    expect(hexCommands).toEqual(bac.exchanges.map(({ command }) => command));
  });

  it("derives the published session", async () => {
    const { session } = await runBac();

    expect(clearParityBits(session.encryptionKey)).toEqual(clearParityBits(parseHex(bac.encryptionKey)));
    expect(clearParityBits(session.macKey)).toEqual(clearParityBits(parseHex(bac.macKey)));
    expect(formatHex(session.sendSequenceCounter)).toBe(bac.sendSequenceCounter);
  });
});

describe("establishBacSession", () => {
  it.each(["6300", "6982", "6985", "6A80"])("treats status word %s as a wrong key", async (statusWord) => {
    await expect(runBac([CHALLENGE_RESPONSE, statusWord])).rejects.toThrow(AccessDeniedError);
  });

  it("does not treat status word 6A88 as a wrong key", async () => {
    await expect(runBac([CHALLENGE_RESPONSE, "6A88"])).rejects.toThrow(ProtocolError);
  });

  it("rejects a short chip nonce", async () => {
    await expect(runBac(["4608F919 9000"])).rejects.toThrow("BAC nonce has length 4");
  });

  it("rejects an altered chip message", async () => {
    const alteredResponse = formatHex(flipBits(parseHex(AUTHENTICATION_RESPONSE), 31));

    await expect(runBac([CHALLENGE_RESPONSE, alteredResponse])).rejects.toThrow("incorrect MAC");
  });

  it("rejects a chip message replayed for another terminal nonce", async () => {
    const randomValues = ["0102030405060708", bac.terminalRandomValues[1]];

    await expect(runBac([CHALLENGE_RESPONSE, AUTHENTICATION_RESPONSE], randomValues)).rejects.toThrow(
      "recipientNonce"
    );
  });
});
