import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { ChoiceRow } from "@/components/ChoiceRow";
import { FieldLayout } from "@/components/form/FieldLayout";
import { PagedEntryGroup } from "@/components/passenger/PagedEntryGroup";
import { listCabinEntries } from "@/database/queries/manifest";
import { isMinor } from "@/domain/minors";
import type { PassengerFormValues } from "@/domain/schemas/passengerForm";
import type { Voyage } from "@/domain/schemas/voyage";
import { formatFullName } from "@/formatting/passengers";
import { useLiveQuery } from "@/hooks/useLiveQuery";

interface Props {
  voyage: Voyage;
  /** The edited passenger, whose stored `birthDate` can still be that of an adult. */
  excludedPassengerId?: string;
}

/** Lists the adults in the cabin that the form names, as values for `accompanyingAdult`. */
export function AdultSuggestions({ voyage, excludedPassengerId }: Props): ReactNode {
  const { control, setValue } = useFormContext<PassengerFormValues>();
  const [cabin, adultName] = useWatch({ control, name: ["cabin", "accompanyingAdult"] });
  const cabinEntries = useLiveQuery(["cabinEntries", voyage.id, cabin], (connection) =>
    listCabinEntries(connection, voyage.id, cabin.trim())
  );
  const adults =
    cabinEntries?.filter(
      ({ passengerId, birthDate }) =>
        passengerId !== excludedPassengerId && birthDate && !isMinor(birthDate, voyage)
    ) ?? [];

  if (adults.length === 0) {
    return null;
  }
  return (
    <FieldLayout label="Travelling with">
      <PagedEntryGroup
        entries={adults}
        renderEntry={(adult) => {
          const name = formatFullName(adult);
          return (
            <ChoiceRow
              title={name}
              subtitle={`Adult in cabin ${adult.cabin}`}
              isSelected={name === adultName}
              onPress={() => setValue("accompanyingAdult", name, { shouldDirty: true, shouldValidate: true })}
            />
          );
        }}
      />
    </FieldLayout>
  );
}
