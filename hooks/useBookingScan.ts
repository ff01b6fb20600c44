import { router } from "expo-router";
import { useState } from "react";
import { type BookingLookupResult, lookUpBookingCode } from "@/commands/lookUpBookingCode";
import { getPassengerPath } from "@/constants/routes";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";

export interface BookingScan {
  /** Ignored while the previous code is being looked up. */
  submitCode(text: string): void;
  isBusy: boolean;
  isTyping: boolean;
  startTyping(): void;
  /** The result without exactly one passenger. It and the members below are for `BookingScanSheet`. */
  result: BookingLookupResult | null;
  dismissResult(): void;
  closeSheet(): void;
  openPassenger(passengerId: string): void;
  searchAllVoyages(bookingCode: string): void;
}

/** Leads from a scanned or typed booking code to its passenger's screen. */
export function useBookingScan(voyageId: string): BookingScan {
  const { haptics } = useAdapters();
  const [isTyping, setIsTyping] = useState(false);
  const [result, setResult] = useState<BookingLookupResult | null>(null);

  function closeSheet(): void {
    setIsTyping(false);
    setResult(null);
  }

  function openPassenger(id: string): void {
    closeSheet();
    router.replace(`${getPassengerPath({ id, voyageId })}?source=qr`);
  }

  const lookupCommand = useCommand(lookUpBookingCode, {
    errorTitle: "Booking not looked up",
    onSuccess: (nextResult) => {
      const [entry, ...otherEntries] = nextResult.entries;
      if (!entry || otherEntries.length > 0) {
        haptics.playFeedback(entry ? "selection" : "warning");
        setResult(nextResult);
        return;
      }
      // The passenger screen plays a warning for a passenger who is already checked in.
      if (!entry.checkedIn) {
        haptics.playFeedback("success");
      }
      openPassenger(entry.passengerId);
    },
  });

  return {
    submitCode: (text) => lookupCommand.run(voyageId, text),
    isBusy: lookupCommand.isRunning,
    isTyping,
    startTyping: () => setIsTyping(true),
    result,
    dismissResult: () => setResult(null),
    closeSheet,
    openPassenger,
    searchAllVoyages(bookingCode) {
      closeSheet();
      router.dismissTo({ pathname: "/search", params: { q: bookingCode } });
    },
  };
}
