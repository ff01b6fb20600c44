import type { VoyageSummary } from "@/database/queries/voyages";
import type { IsoDate } from "@/domain/dates";
import { getVoyagePhase, type VoyagePhase } from "@/domain/getVoyagePhase";

export type VoyageListItem =
  | { type: "heading"; title: string }
  | { type: VoyagePhase; voyage: VoyageSummary };

function buildSection(title: string, items: VoyageListItem[]): VoyageListItem[] {
  return items.length === 0 ? [] : [{ type: "heading", title }, ...items];
}

/** Groups `voyages`, which are in ascending start date, by phase. Past voyages are listed newest first. */
export function buildVoyageListItems(voyages: VoyageSummary[], today: IsoDate): VoyageListItem[] {
  const items = voyages.map((voyage) => ({ type: getVoyagePhase(voyage, today), voyage }));
  const filterItems = (phase: VoyagePhase): VoyageListItem[] => items.filter(({ type }) => type === phase);
  return [
    ...filterItems("boarding"),
    ...filterItems("underWay"),
    ...buildSection("Upcoming", filterItems("upcoming")),
    ...buildSection("Past", filterItems("past").reverse()),
  ];
}
