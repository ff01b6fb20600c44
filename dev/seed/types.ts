import type { IsoDate } from "@/domain/dates";
import type { MrzFields } from "@/domain/mrz/types";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { PassengerFields } from "@/domain/schemas/passenger";
import type { PassengerPayload } from "@/domain/schemas/pendingChange";
import type { VoyageFields } from "@/domain/schemas/voyage";

export interface Passport extends MrzFields {
  birthDate: IsoDate;
  placeOfBirth: string;
}

type BoardingAction =
  | PassengerPayload
  | { action: "documentCheck"; method: DocumentCheck["method"] }
  /** A stale signature is for the first version of the rules, and was given before they changed. */
  | { action: "signature" | "staleSignature" };

/** One change to a seeded passenger. */
export type BoardingStep = BoardingAction & {
  isBySupervisor?: boolean;
  /** The author had not seen the previous step, so the server merges this one. */
  isConcurrent?: boolean;
};

export interface Booking {
  passport: Passport;
  /** The record's fields that a passport does not have, or that differ from this one. */
  fields: Partial<PassengerFields> & Pick<PassengerFields, "bookingCode" | "cabin">;
  steps: BoardingStep[];
  /** What checking the passport shows. The dev menu lists such passports before a search. */
  passportDescription?: string;
}

export type VoyageSchedule = Omit<VoyageFields, "rulesText">;

export interface VoyagePlan extends VoyageSchedule {
  bookings: Booking[];
}
