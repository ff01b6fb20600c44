import { CLA, INS, SELECT_P1 } from "@/chip/apdu/commands";
import { encodeTlv } from "@/chip/encoding/tlv";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import { DEFAULT_PACE_INFO } from "@/dev/chip/buildChipFiles";
import type { ReceivedCommand } from "@/dev/chip/chipApdus";
import { createSimulatedChip } from "@/dev/chip/createSimulatedChip";
import type { SimulatedChipOptions } from "@/dev/chip/types";
import { buildFiles, readTransport } from "@/test/chip/support/passports";
import { recordCommands } from "@/test/chip/support/transports";

const TLV_HEADER_LENGTH = 4;

/** Returns the commands that read DG1, a 20 KB DG2 and a 2 KB EF.SOD, without those of access control. */
export async function recordTransferCommands(options: SimulatedChipOptions): Promise<ReceivedCommand[]> {
  const files = {
    ...buildFiles({ paceInfos: [DEFAULT_PACE_INFO], placeOfBirth: null }),
    dg2: encodeTlv(ELEMENTARY_FILES.dg2.tag, new Uint8Array(20 * 1024 - TLV_HEADER_LENGTH)),
    sod: encodeTlv(ELEMENTARY_FILES.sod.tag, new Uint8Array(2 * 1024 - TLV_HEADER_LENGTH)),
  };
  const transport = recordCommands(createSimulatedChip(files, options));
  const { outcome } = await readTransport(transport);
  if (outcome !== "read") {
    throw new Error(`readChip returned outcome ${outcome}, expected read`);
  }
  return transport.commands.filter(
    ({ cla, ins, p1 }) => cla === CLA.secureMessaging && !(ins === INS.select && p1 === SELECT_P1.application)
  );
}

/** Returns how many READ BINARY commands on DG2 repeat an offset. */
export function countRereadBlocks(commands: readonly ReceivedCommand[]): number {
  // The first SELECT is for DG1 and the last for EF.SOD.
  const selectIndexes = commands.flatMap(({ ins }, index) => (ins === INS.select ? [index] : []));
  const offsets = commands
    .slice(selectIndexes[1], selectIndexes.at(-1))
    .filter(({ ins }) => ins === INS.readBinary)
    .map(({ p1, p2 }) => (p1 << 8) | p2);
  return offsets.length - new Set(offsets).size;
}
