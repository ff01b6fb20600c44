import { randomBytes } from "node:crypto";
import { appendBookingCodeSuffix, generateBookingCode } from "@/domain/bookingCodes";
import { listBookingCodeForms } from "@/server/import/matching/bookingCodeForms";

/** Assigns unique booking codes. It reuses no stored code, so the changes can apply in any order. */
export class BookingCodeAllocator {
  private readonly reservedCodes: Set<string>;
  private readonly storedCodeForms: Set<string>;
  private readonly sharedFileCodes = new Set<string>();
  private readonly lastSuffixNumbers = new Map<string, number>();

  constructor(storedCodes: string[], fileCodes: string[]) {
    const distinctFileCodes = new Set<string>();
    for (const code of fileCodes) {
      if (distinctFileCodes.has(code)) {
        this.sharedFileCodes.add(code);
      }
      distinctFileCodes.add(code);
    }
    this.reservedCodes = new Set([...storedCodes, ...distinctFileCodes]);
    this.storedCodeForms = new Set(storedCodes.flatMap(listBookingCodeForms));
  }

  /** Returns true if `storedCode` is what the file's `fileCode` asks for. */
  isCurrentCode(storedCode: string, fileCode: string): boolean {
    return storedCode === fileCode
      ? !this.sharedFileCodes.has(fileCode)
      : listBookingCodeForms(storedCode).includes(fileCode);
  }

  /** Returns `fileCode`, with a suffix if several passengers share it, or a generated code for `null`. */
  allocateCode(fileCode: string | null): string {
    if (fileCode === null) {
      return generateBookingCode(randomBytes);
    }
    if (!(this.sharedFileCodes.has(fileCode) || this.storedCodeForms.has(fileCode))) {
      return fileCode;
    }
    let suffixNumber = (this.lastSuffixNumbers.get(fileCode) ?? 0) + 1;
    while (this.reservedCodes.has(appendBookingCodeSuffix(fileCode, suffixNumber))) {
      suffixNumber += 1;
    }
    const code = appendBookingCodeSuffix(fileCode, suffixNumber);
    this.lastSuffixNumbers.set(fileCode, suffixNumber);
    this.reservedCodes.add(code);
    return code;
  }
}
