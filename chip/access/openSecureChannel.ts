// The chip access procedure (ICAO 9303-11 §4.2).
import { establishBacSession } from "@/chip/access/establishBacSession";
import { establishPaceSession } from "@/chip/access/establishPaceSession";
import { parsePaceInfos, selectPaceVariant } from "@/chip/access/paceVariants";
import type { Terminal } from "@/chip/access/types";
import { type Channel, executeCommand } from "@/chip/apdu/channel";
import { buildSelectApplication, buildSelectMasterFile } from "@/chip/apdu/commands";
import { createSecureChannel } from "@/chip/apdu/createSecureChannel";
import { STATUS_WORD } from "@/chip/apdu/statusWords";
import { AccessDeniedError, ProtocolError } from "@/chip/errors";
import { BlockSizer } from "@/chip/files/BlockSizer";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import { FileTransfer } from "@/chip/files/FileTransfer";

/**
 * Leaves the passport application, which iOS preselects. Some chips reject the file ID, and others ignore
 * a command without it. A chip that rejects both forms can still serve EF.CardAccess.
 */
async function selectMasterFile(plainChannel: Channel): Promise<void> {
  const { statusWord } = await plainChannel.sendCommand(buildSelectMasterFile("withFileId"));
  if (statusWord !== STATUS_WORD.success) {
    await plainChannel.sendCommand(buildSelectMasterFile("withoutFileId"));
  }
}

async function readCardAccess(plainChannel: Channel): Promise<Uint8Array> {
  await selectMasterFile(plainChannel);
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
