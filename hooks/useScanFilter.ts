import { debounce } from "es-toolkit";
import { useEffect, useState } from "react";
import type { MrzListener } from "@/commands/MrzCaptureLoop";
import { ScanLock } from "@/commands/ScanLock";
import { bookingCodeSchema, type Passenger } from "@/domain/schemas/passenger";
import { useAdapters } from "@/hooks/useServices";
import type { ScanMode } from "@/store/preferenceStore";

export const QR_LOCK_TIMEOUT_MS = 2500;
/** Longer, because one read of a passport takes several photos. */
const MRZ_LOCK_TIMEOUT_MS = 8000;
const NOTICE_DURATION_MS = 4000;

/** `previousPassenger` and `repeated` are documents that stayed in view. */
export type ScanNotice = "misread" | "previousPassenger" | "repeated";

interface Options {
  /** `null` while a sheet is open or a lookup is running. */
  activeMode: ScanMode | null;
  /** The passenger whose screen opened the scan, and whose code or passport may still be in view. */
  previousPassenger?: Passenger;
  onBookingCode(text: string): void;
  onMrzLines(lines: readonly string[]): void;
}

export interface ScanFilter {
  /** Why the document in view is being ignored. */
  notice: ScanNotice | null;
  handleCameraReady(): void;
  handleQrCode(text: string): void;
  handleMrz: MrzListener;
  /** Lets the document in view count again. */
  resetFilter(): void;
}

function getPassportKey({ docNumber, birthDate }: Pick<Passenger, "docNumber" | "birthDate">): string {
  return `${docNumber} ${birthDate}`;
}

/** Reduces the camera's continuous reads to one call for each presented document. */
export function useScanFilter({
  activeMode,
  previousPassenger,
  onBookingCode,
  onMrzLines,
}: Options): ScanFilter {
  const { clock } = useAdapters();
  const [locks] = useState(() => ({
    qr: new ScanLock(clock, QR_LOCK_TIMEOUT_MS),
    mrz: new ScanLock(clock, MRZ_LOCK_TIMEOUT_MS),
  }));
  const [notice, setNotice] = useState<ScanNotice | null>(null);
  const [scheduleNoticeRemoval] = useState(() => debounce(() => setNotice(null), NOTICE_DURATION_MS));
  const previousKeys = previousPassenger && {
    qr: previousPassenger.bookingCode,
    mrz: getPassportKey(previousPassenger),
  };

  useEffect(() => scheduleNoticeRemoval.cancel, [scheduleNoticeRemoval]);

  function showNotice(nextNotice: ScanNotice): void {
    setNotice(nextNotice);
    scheduleNoticeRemoval();
  }

  function submitOnce(mode: ScanMode, key: string, submitDocument: () => void): void {
    // A lock is also renewed behind a sheet, so that closing the sheet does not reopen it.
    const isLocked = locks[mode].renewKey(key);
    if (mode !== activeMode) {
      return;
    }
    if (isLocked) {
      showNotice(key === previousKeys?.[mode] ? "previousPassenger" : "repeated");
    } else {
      locks[mode].lockKey(key);
      setNotice(null);
      submitDocument();
    }
  }

  return {
    notice,
    handleCameraReady() {
      if (previousKeys) {
        locks.qr.lockKey(previousKeys.qr);
        locks.mrz.lockKey(previousKeys.mrz);
      }
    },
    handleQrCode(text) {
      submitOnce("qr", bookingCodeSchema.safeParse(text).data ?? text, () => onBookingCode(text));
    },
    handleMrz(lines, result) {
      if (result.valid) {
        submitOnce("mrz", getPassportKey(result.fields), () => onMrzLines(lines));
      } else {
        showNotice("misread");
      }
    },
    resetFilter() {
      locks.qr.unlockAllKeys();
      locks.mrz.unlockAllKeys();
      setNotice(null);
    },
  };
}
