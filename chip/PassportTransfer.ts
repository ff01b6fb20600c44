import { sumBy } from "es-toolkit";
import { NO_BYTES } from "@/chip/apdu/apdu";
import type { Channel } from "@/chip/apdu/channel";
import type { ProgressReporter } from "@/chip/createProgressReporter";
import { InvalidMrzError, ProtocolError } from "@/chip/errors";
import { BlockSizer } from "@/chip/files/BlockSizer";
import { extractMrzFields } from "@/chip/files/dg1";
import { DATA_GROUP_NUMBER, ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import { FileTransfer } from "@/chip/files/FileTransfer";
import { isDataGroupListed, parseSod, type Sod } from "@/chip/integrity/parseSod";
import type { IsoDate } from "@/domain/dates";
import type { MrzFields } from "@/domain/mrz/types";

/** Fewer than the rejections after which `FileTransfer` fails the whole read. */
const MAX_DG11_ATTEMPT_COUNT = 2;

/** The data that the chip returned. An absent data group is empty. */
export interface PassportData {
  fields: MrzFields;
  dg1: Uint8Array;
  dg2: Uint8Array;
  dg11: Uint8Array;
  sod: Sod | null;
}

/** The transfer of all files of one passport, over as many sessions as it takes. */
export class PassportTransfer {
  private readonly blockSizer = new BlockSizer();
  private readonly files = {
    dg1: new FileTransfer(ELEMENTARY_FILES.dg1, this.blockSizer),
    dg2: new FileTransfer(ELEMENTARY_FILES.dg2, this.blockSizer),
    dg11: new FileTransfer(ELEMENTARY_FILES.dg11, this.blockSizer),
    sod: new FileTransfer(ELEMENTARY_FILES.sod, this.blockSizer),
  };
  private dg11FailureCount = 0;
  private readonly progress: ProgressReporter;
  private readonly referenceDate: IsoDate;

  constructor(progress: ProgressReporter, referenceDate: IsoDate) {
    this.progress = progress;
    this.referenceDate = referenceDate;
  }

  countReceivedBytes(): number {
    return sumBy(Object.values(this.files), ({ offset }) => offset);
  }

  /** Reads what earlier sessions did not. A completed file costs no APDU. */
  async readToEnd(channel: Channel, maxTransceiveLength: number): Promise<PassportData> {
    const { files, progress } = this;
    this.blockSizer.limitToTransport(maxTransceiveLength);

    progress.reportPhase("readingFields");
    const dg1 = await files.dg1.readToEnd(channel);
    const fields = extractMrzFields(dg1, this.referenceDate);
    if (!fields) {
      throw new InvalidMrzError(`DG1 of length ${dg1.length} holds no valid TD3 MRZ`);
    }

    progress.reportPhase("readingPhoto", 0, fields);
    const dg2 = await files.dg2.readToEnd(channel, (fraction) =>
      progress.reportPhase("readingPhoto", fraction)
    );

    progress.reportPhase("checkingIntegrity");
    const sod = parseSod(
      await files.sod.readToEnd(channel, (fraction) => progress.reportPhase("checkingIntegrity", fraction))
    );
    // EF.SOD is the signed list of data groups. The unsigned list in EF.COM is not read.
    const dg11 = isDataGroupListed(sod, DATA_GROUP_NUMBER.dg11) ? await this.readDg11(channel) : NO_BYTES;
    return { fields, dg1, dg2, dg11, sod };
  }

  /** DG11 is optional and an issuer can restrict access to it, so it counts as absent if it keeps failing. */
  private async readDg11(channel: Channel): Promise<Uint8Array> {
    try {
      return await this.files.dg11.readToEnd(channel);
    } catch (error) {
      if (!(error instanceof ProtocolError)) {
        throw error;
      }
      this.dg11FailureCount += 1;
      if (this.dg11FailureCount < MAX_DG11_ATTEMPT_COUNT) {
        throw error;
      }
      return NO_BYTES;
    }
  }
}
