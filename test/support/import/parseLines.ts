import type { DateOrder } from "@/domain/schemas/passengerImport";
import { type PassengerList, parsePassengerList } from "@/server/import/parsePassengerList";

export const TODAY = "2027-06-03";

export function parseFile(bytes: Buffer, dateOrder: DateOrder | null = null): Promise<PassengerList> {
  return parsePassengerList(bytes, dateOrder, TODAY);
}

export function parseLines(lines: string[], dateOrder: DateOrder | null = null): Promise<PassengerList> {
  return parseFile(Buffer.from(lines.join("\n")), dateOrder);
}
