// DG11 holds optional personal details as UTF-8 text (ICAO 9303-10 §4.7.11).
import { attempt } from "es-toolkit";
import { getTlvValue } from "@/chip/encoding/tlv";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import { FILLER } from "@/domain/mrz/td3Layout";
import { passengerFieldsSchema } from "@/domain/schemas/passenger";

export const PLACE_OF_BIRTH_TAG = 0x5f_11;
/** Control characters, and the replacement character that invalid UTF-8 decodes to. */
const UNREADABLE_CHARACTER_PATTERN = /[\p{Cc}\ufffd]/u;

/** Returns `ANYTOWN<MN` as `ANYTOWN, MN`, or `null` if the value is absent, blank, malformed or too long. */
export function extractPlaceOfBirth(dg11: Uint8Array): string | null {
  const [, bytes] = attempt(() => getTlvValue(dg11, ELEMENTARY_FILES.dg11.tag, PLACE_OF_BIRTH_TAG));
  if (!bytes) {
    return null;
  }
  const components = new TextDecoder().decode(bytes).split(FILLER);
  const text = components
    .map((component) => component.trim())
    .filter(Boolean)
    .join(", ");
  if (UNREADABLE_CHARACTER_PATTERN.test(text)) {
    return null;
  }
  return passengerFieldsSchema.shape.placeOfBirth.safeParse(text).data ?? null;
}
