import { useIsFocused } from "expo-router";
import { useState } from "react";
import {
  getMissingData,
  MISSING_DATA_PAGE_SIZE,
  type MissingData,
  type MissingDataCriteria,
} from "@/database/queries/missingData";
import { findVoyageDetails, type VoyageDetails } from "@/database/queries/voyages";
import type { Connection } from "@/database/schema";
import type { RequiredField } from "@/domain/status/requiredFields";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAdapters } from "@/hooks/useServices";

export interface MissingDataResult extends MissingData {
  details: VoyageDetails;
  /** The field that `entries` are filtered by. */
  selectedField: RequiredField | null;
}

export interface MissingDataControls {
  selectField: (field: RequiredField | null) => void;
  loadNextPage: () => void;
}

/** Reads the download state together with the entries, because a separate query could be newer than they are. */
async function readResult(
  connection: Connection,
  criteria: MissingDataCriteria
): Promise<MissingDataResult | null> {
  const details = await findVoyageDetails(connection, criteria.voyageId);
  return (
    details && { ...(await getMissingData(connection, criteria)), details, selectedField: criteria.field }
  );
}

/** `result` is `undefined` while it loads, and `null` for a voyage that is unknown or deleted. */
export function useMissingData(
  voyageId: string
): MissingDataControls & { result: MissingDataResult | null | undefined } {
  const { haptics } = useAdapters();
  const [field, setField] = useState<RequiredField | null>(null);
  const [limit, setLimit] = useState(MISSING_DATA_PAGE_SIZE);
  const criteria = { voyageId, field, limit };
  const result = useLiveQuery(["missingData", criteria], (connection) => readResult(connection, criteria), {
    isEnabled: useIsFocused(),
    keepsPreviousResult: true,
  });

  function selectField(nextField: RequiredField | null): void {
    haptics.playFeedback("selection");
    setField(nextField);
    setLimit(MISSING_DATA_PAGE_SIZE);
  }

  function loadNextPage(): void {
    if (result?.entries.length === limit) {
      setLimit(limit + MISSING_DATA_PAGE_SIZE);
    }
  }

  return { result, selectField, loadNextPage };
}
