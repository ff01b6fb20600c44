import { omit } from "es-toolkit";
import {
  type ChangeDraft,
  draftDocumentCheck,
  draftPassengerUpsert,
  draftSignature,
  type PassengerReference,
} from "@/dev/seed/changeDrafts";
import { generateSignatureStrokes } from "@/dev/seed/generateSignatureStrokes";
import { CURRENT_RULES_TEXT, PREVIOUS_RULES_TEXT } from "@/dev/seed/rulesTexts";
import type { SeededRandom } from "@/dev/seed/SeededRandom";
import type { BoardingStep, Booking } from "@/dev/seed/types";
import { hashRulesText } from "@/domain/boardingRules";
import type { DocumentCheckPayload } from "@/domain/schemas/documentCheck";
import { buildStrokesSvg } from "@/domain/strokesSvg";

const SIGNED_RULES = {
  staleSignature: { rulesVersion: 1, rulesTextHash: hashRulesText(PREVIOUS_RULES_TEXT) },
  signature: { rulesVersion: 2, rulesTextHash: hashRulesText(CURRENT_RULES_TEXT) },
};

function buildCheckDetails(
  random: SeededRandom,
  { passport, fields }: Booking,
  method: DocumentCheckPayload["method"]
): Omit<DocumentCheckPayload, "passengerId"> {
  const comparedValues = {
    birthDate: fields.birthDate ?? passport.birthDate,
    docNumber: fields.docNumber ?? passport.docNumber,
  };
  const mismatchFields = (["birthDate", "docNumber"] as const).filter(
    (field) => comparedValues[field] !== passport[field]
  );
  return {
    method,
    result: mismatchFields.length > 0 ? "mismatch" : "match",
    mismatchFields,
    comparedValues,
    passportFields: method === "nfc" ? passport : omit(passport, ["placeOfBirth"]),
    chipFaceHash: method === "nfc" ? random.generateHash() : null,
  };
}

export function draftBoardingStep(
  random: SeededRandom,
  booking: Booking,
  passenger: PassengerReference,
  step: BoardingStep
): ChangeDraft {
  switch (step.action) {
    case "documentCheck":
      return draftDocumentCheck(
        passenger,
        random.generateUuid(),
        buildCheckDetails(random, booking, step.method)
      );
    case "signature":
    case "staleSignature": {
      const strokesSvg = buildStrokesSvg(generateSignatureStrokes(random, booking.passport));
      return draftSignature(passenger, random.generateUuid(), { ...SIGNED_RULES[step.action], strokesSvg });
    }
    default:
      return draftPassengerUpsert(passenger, step);
  }
}
