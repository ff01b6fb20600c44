import { format } from "date-fns/format";
import { APP_NAME } from "@/constants/labels";

/** In code points of up to 4 bytes each, which keeps the name under the file systems' limit of 255 bytes. */
const MAX_SUBJECT_LENGTH = 48;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** "Pierside-Boarding-report-Norwegian-Fjords-2027-06-03-1342.pdf". It keeps only letters and digits, of any script. */
export function buildFileName(documentType: string, subject: string, createdAt: Date): string {
  const truncatedSubject = [...subject].slice(0, MAX_SUBJECT_LENGTH).join("");
  const words = `${documentType} ${truncatedSubject}`.match(WORD_PATTERN) ?? [];
  return `${[APP_NAME, ...words, format(createdAt, "yyyy-MM-dd-HHmm")].join("-")}.pdf`;
}
