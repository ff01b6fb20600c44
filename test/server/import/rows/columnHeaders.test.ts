import { FIELD_LABELS } from "@/constants/labels";
import { findColumnKind } from "@/server/import/rows/columnHeaders";

it.each(Object.entries(FIELD_LABELS))("recognizes %s by its form label %j", (field, label) => {
  expect(findColumnKind(label)).toBe(field);
});

it.each([
  ["Booking Ref.", "bookingCode"],
  ["Res #", "bookingCode"],
  ["Guest Last Name", "surname"],
  ["firstName", "givenNames"],
  ["5. Family name, given names", "fullName"],
  ["D.O.B. (dd/mm/yyyy)", "birthDate"],
  ["Country of citizenship", "nationality"],
  ["11. Type of identity or travel document", "docType"],
  ["12. Serial number of identity\nor travel document", "docNumber"],
  ["13. Issuing State of identity or travel document", "docIssuer"],
  ["14. Expiry date of identity or travel document", "docExpiry"],
  ["Stateroom No", "cabin"],
])("recognizes %j as %s", (header, kind) => {
  expect(findColumnKind(header)).toBe(kind);
});

it.each([
  "Name of ship",
  "Emergency contact name",
  "Country",
  "Passport issue date",
  "Visa expiry",
  "Expiry date (visa)",
  "Name (emergency contact)",
  "No.",
  "",
])("ignores %j", (header) => {
  expect(findColumnKind(header)).toBeNull();
});
