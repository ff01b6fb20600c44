import { establishPaceSession } from "@/chip/access/establishPaceSession";
import { PACE_MAPPING, parsePaceInfos, selectPaceVariant } from "@/chip/access/paceVariants";
import { AccessDeniedError } from "@/chip/errors";
import { DEFAULT_PACE_INFO } from "@/dev/chip/buildChipFiles";
import { formatHex, parseHex } from "@/test/chip/support/hex";
import { createScriptedChannel, createScriptedRandom } from "@/test/chip/support/transports";
import vectors from "@/test/chip/support/vectors.json";

const { paceEcdh, paceDh } = vectors;
const STEP_NAMES = ["setup", "nonce", "mapping", "keyAgreement", "token"];

async function runPace(vector, responsesByStep = {}) {
  const responses = vector.exchanges.map(
    ({ response }, index) => responsesByStep[STEP_NAMES[index]] ?? response
  );
  const { channel, hexCommands } = createScriptedChannel(responses);
  const session = await establishPaceSession(
    {
      plainChannel: channel,
      accessKey: vector.accessKey,
      getRandomBytes: createScriptedRandom(vector.terminalRandomValues),
    },
    selectPaceVariant(parsePaceInfos(parseHex(vector.cardAccess)))
  );
  return { session, hexCommands };
}

describe.each([paceEcdh, paceDh])("PACE, $source", (vector) => {
  it("sends the published commands", async () => {
    const { hexCommands } = await runPace(vector);

    expect(hexCommands).toEqual(vector.exchanges.map(({ command }) => command));
  });

  it("derives the published session keys", async () => {
    const { session } = await runPace(vector);

    expect(formatHex(session.encryptionKey)).toBe(vector.encryptionKey);
    expect(formatHex(session.macKey)).toBe(vector.macKey);
  });
});

describe("establishPaceSession", () => {
  it("treats a rejected token as a wrong key", async () => {
    await expect(runPace(paceEcdh, { token: "6300" })).rejects.toThrow(AccessDeniedError);
  });

  it("rejects an incorrect chip token", async () => {
    await expect(runPace(paceEcdh, { token: "7C0A 8608 0000000000000000 9000" })).rejects.toThrow(
      "token of the chip is incorrect"
    );
  });

  it("rejects a nonce that is shorter than a block", async () => {
    await expect(runPace(paceEcdh, { nonce: "7C04 8002 95A3 9000" })).rejects.toThrow("nonce of length 2");
  });

  it("rejects a mapping key that is not on the curve", async () => {
    const mapping = `7C43 8241 04${"01".repeat(64)} 9000`;

    await expect(runPace(paceEcdh, { mapping })).rejects.toThrow("not a point on the curve");
  });

  it.each(["00", "01", "02"])("rejects the DH mapping key %s", async (publicKey) => {
    await expect(runPace(paceDh, { mapping: `7C03 8201 ${publicKey} 9000` })).rejects.toThrow(
      "prime-order subgroup"
    );
  });

  it("rejects an echo of the terminal's ephemeral key", async () => {
    const terminalKey = paceEcdh.exchanges[3].command.slice("10860000457C438341".length, -2);

    await expect(runPace(paceEcdh, { keyAgreement: `7C43 8441 ${terminalKey} 9000` })).rejects.toThrow(
      "are equal"
    );
  });
});

describe("parsePaceInfos", () => {
  it("skips the SecurityInfo of another protocol", () => {
    const terminalAuthenticationInfo = "300D 060804007F0007020202 020102";
    const paceInfo = "3012 060A04007F00070202040204 020102 02010E";

    expect(parsePaceInfos(parseHex(`3123 ${terminalAuthenticationInfo} ${paceInfo}`))).toEqual([
      { mapping: 2, cipher: 4, parameterId: 14 },
    ]);
  });
});

describe("selectPaceVariant", () => {
  it("prefers ECDH to DH", () => {
    const dhInfo = { ...DEFAULT_PACE_INFO, mapping: PACE_MAPPING.dhGeneric, parameterId: 2 };

    expect(selectPaceVariant([dhInfo, { ...DEFAULT_PACE_INFO, parameterId: 16 }]).parameterId).toBe(16);
  });

  it.each([
    ["integrated mapping", { mapping: PACE_MAPPING.ecdhIntegrated }],
    ["an unknown cipher", { cipher: 9 }],
    ["proprietary domain parameters", { parameterId: null }],
    ["ECDH with a DH group", { parameterId: 0 }],
  ])("returns null for %s", (_, changes) => {
    expect(selectPaceVariant([{ ...DEFAULT_PACE_INFO, ...changes }])).toBeNull();
  });
});
