import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { TextField } from "@/components/form/TextField";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { BookingResultActions, BookingResultContent } from "@/components/scan/BookingResultContent";
import { FIELD_LABELS } from "@/constants/labels";
import { bookingCodeSchema } from "@/domain/schemas/passenger";
import type { BookingScan } from "@/hooks/useBookingScan";

const bookingCodeFormSchema = z.object({ bookingCode: bookingCodeSchema });
/** Android opens no keyboard for a field that is focused before its modal's window is, as with `autoFocus`. */
const FOCUS_DELAY_MS = 300;

interface Props {
  scan: BookingScan;
  voyageName: string;
}

/** Shows the result of `useBookingScan`, or the field for typing a code while there is none. */
export function BookingScanSheet({ scan, voyageName }: Props): ReactNode {
  const { result } = scan;
  const form = useForm({ resolver: zodResolver(bookingCodeFormSchema), defaultValues: { bookingCode: "" } });
  const submitForm = form.handleSubmit(({ bookingCode }) => scan.submitCode(bookingCode));
  const { setFocus } = form;

  useEffect(() => {
    if (result) {
      return;
    }
    const timer = setTimeout(() => setFocus("bookingCode"), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [result, setFocus]);

  if (result) {
    return (
      <Sheet onClose={scan.closeSheet} footer={<BookingResultActions result={result} scan={scan} />}>
        <BookingResultContent result={result} scan={scan} voyageName={voyageName} />
      </Sheet>
    );
  }
  return (
    <Sheet
      onClose={scan.closeSheet}
      footer={<Button label="Find passenger" icon="search" isBusy={scan.isBusy} onPress={submitForm} />}
    >
      <SheetHeading
        title="Type the booking code"
        message="It is on the ticket or the booking confirmation."
      />
      <FormProvider {...form}>
        <TextField
          name="bookingCode"
          label={FIELD_LABELS.bookingCode}
          isMonospaced
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          submitBehavior="submit"
          onSubmitEditing={() => submitForm()}
        />
      </FormProvider>
    </Sheet>
  );
}
