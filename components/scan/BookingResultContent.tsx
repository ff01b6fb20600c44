import type { ReactNode } from "react";
import type { BookingLookupResult } from "@/commands/lookUpBookingCode";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { PassengerRow } from "@/components/PassengerRow";
import { PagedEntryGroup } from "@/components/passenger/PagedEntryGroup";
import { SheetHeading } from "@/components/SheetHeading";
import { NoMatchHeading } from "@/components/scan/NoMatchHeading";
import { formatQuantity } from "@/formatting/counts";
import type { BookingScan } from "@/hooks/useBookingScan";

interface Props {
  result: BookingLookupResult;
  scan: BookingScan;
}

export function BookingResultContent({
  result,
  scan,
  voyageName,
}: Props & { voyageName: string }): ReactNode {
  const { bookingCode, entries, isDownloadComplete } = result;
  const codeText = (
    <AppText variant="secondary" font="mono">
      {bookingCode}
    </AppText>
  );

  if (entries.length === 0) {
    const message = bookingCode ? (
      <>
        Booking {codeText} is not on {voyageName}.
      </>
    ) : (
      "This QR code has no booking code."
    );
    return <NoMatchHeading isDownloadComplete={isDownloadComplete} message={message} />;
  }
  return (
    <>
      <SheetHeading
        title="Who is boarding?"
        message={
          <>
            Booking {codeText} has {formatQuantity(entries.length, "passenger")}.
          </>
        }
      />
      <PagedEntryGroup
        entries={entries}
        renderEntry={(entry) => (
          <PassengerRow entry={entry} onPress={() => scan.openPassenger(entry.passengerId)} />
        )}
      />
    </>
  );
}

function NoMatchButton({ result: { bookingCode, isDownloadComplete }, scan }: Props): ReactNode {
  return isDownloadComplete ? (
    <Button label="Search all voyages" icon="search" onPress={() => scan.searchAllVoyages(bookingCode)} />
  ) : (
    <Button
      label="Try again"
      icon="refresh"
      isBusy={scan.isBusy}
      onPress={() => scan.submitCode(bookingCode)}
    />
  );
}

export function BookingResultActions({ result, scan }: Props): ReactNode {
  return (
    <>
      {result.entries.length === 0 ? <NoMatchButton result={result} scan={scan} /> : null}
      <Button
        label={scan.isTyping ? "Edit the code" : "Scan again"}
        variant="secondary"
        onPress={scan.dismissResult}
      />
    </>
  );
}
