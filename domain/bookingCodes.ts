import { base32crockford } from "@scure/base";
import { MAX_BOOKING_CODE_LENGTH } from "@/domain/schemas/passenger";

const GENERATED_CODE_PREFIX = "PS-";
const GENERATED_CODE_BYTE_COUNT = 5;
/** What remains of a surrogate pair that a truncation has cut. */
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Returns a code with 40 random bits, such as `PS-7K2M9QXD`, so that offline devices do not collide. */
export function generateBookingCode(getRandomBytes: (length: number) => Uint8Array): string {
  return GENERATED_CODE_PREFIX + base32crockford.encode(getRandomBytes(GENERATED_CODE_BYTE_COUNT));
}

/** Returns `NF-1001-2` for `NF-1001` and 2, truncating `bookingCode` if the result would be too long. */
export function appendBookingCodeSuffix(bookingCode: string, suffixNumber: number): string {
  const suffix = `-${suffixNumber}`;
  const prefix = bookingCode.slice(0, MAX_BOOKING_CODE_LENGTH - suffix.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE_PATTERN, "") + suffix;
}
