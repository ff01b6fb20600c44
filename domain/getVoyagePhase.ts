import type { IsoDate } from "@/domain/dates";
import type { Voyage } from "@/domain/schemas/voyage";

export type VoyagePhase = "boarding" | "underWay" | "upcoming" | "past";

export function getVoyagePhase(
  { startDate, endDate }: Pick<Voyage, "startDate" | "endDate">,
  today: IsoDate
): VoyagePhase {
  if (today < startDate) {
    return "upcoming";
  }
  if (today > endDate) {
    return "past";
  }
  return today === startDate ? "boarding" : "underWay";
}
