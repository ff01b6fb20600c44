// The chip access procedure (ICAO 9303-11 §4.2).
import { establishBacSession } from "@/chip/access/establishBacSession";
import { establishPaceSession } from "@/chip/access/establishPaceSession";
import { parsePaceInfos, selectPaceVariant } from "@/chip/access/paceVariants";
import type { Terminal } from "@/chip/access/types";
import { type Channel, executeCommand } from "@/chip/apdu/channel";
import { buildSelectApplication, buildSelectMasterFile } from "@/chip/apdu/commands";
import { createSecureChannel } from "@/chip/apdu/createSecureChannel";
import { AccessDeniedError, ProtocolError } from "@/chip/errors";
import { BlockSizer } from "@/chip/files/BlockSizer";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import { FileTransfer } from "@/chip/files/FileTransfer";

async function readCardAccess(plainChannel: Channel): Promise<Uint8Array> {
  // iOS preselects the passport application. Chips that reject SELECT MF can still serve
  // EF.CardAccess, so the status word is ignored.
  await plainChannel.sendCommand(buildSelectMasterFile());
  return new FileTransfer(ELEMENTARY_FILES.cardAccess, new BlockSizer()).readToEnd(plainChannel);
}

async function openPaceChannel(terminal: Terminal): Promise<Channel> {
  const variant = selectPaceVariant(parsePaceInfos(await readCardAccess(terminal.plainChannel)));
  if (!variant) {
    throw new ProtocolError("EF.CardAccess lists no supported PACE variant");
  }
  const channel = createSecureChannel(terminal.plainChannel, await establishPaceSession(terminal, variant));
  await executeCommand(channel, buildSelectApplication());
  return channel;
}

async function openBacChannel(terminal: Terminal): Promise<Channel> {
  await executeCommand(terminal.plainChannel, buildSelectApplication());
  return createSecureChannel(terminal.plainChannel, await establishBacSession(terminal));
}

/**
 * Authenticates with PACE, or with BAC if PACE is absent, unsupported or fails.
 * Returns a channel on which the passport application is selected.
 */
export async function openSecureChannel(terminal: Terminal): Promise<Channel> {
  try {
    return await openPaceChannel(terminal);
  } catch (paceError) {
    if (!(paceError instanceof ProtocolError || paceError instanceof AccessDeniedError)) {
      throw paceError;
    }
    return openBacChannel(terminal).catch((bacError: unknown) => {
      // A chip without BAC must not hide that PACE rejected the access key.
      throw paceError instanceof AccessDeniedError && bacError instanceof ProtocolError
        ? paceError
        : bacError;
    });
  }
}
