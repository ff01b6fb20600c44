import { compact } from "es-toolkit";
import { FIELD_LABELS } from "@/constants/labels";
import type { PassengerAggregate } from "@/domain/changes/types";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { PassengerField } from "@/domain/schemas/passenger";
import type { Signature } from "@/domain/schemas/signature";
import type { Status } from "@/domain/schemas/status";
import { describeMismatch } from "@/formatting/boarding";
import { formatFieldValue } from "@/formatting/passengers";

const CHECK_TITLES = {
  mrz: { match: "Passport scan matched", mismatch: "Passport scan did not match" },
  nfc: { match: "Passport chip verified", mismatch: "Passport chip did not match" },
};

type ChangedValue = AuditEntry["changedValues"][number];
type KeptValue = AuditEntry["keptValues"][number];
type Evidence = Pick<PassengerAggregate, "documentChecks" | "signatures">;

interface ActionSummary {
  title: string;
  /** Set if the action has a result that is shown in a status color. */
  result?: Status;
  note?: string;
}

export interface AuditEntryDescription extends Omit<ActionSummary, "note"> {
  notes: string[];
}

function formatValue(field: PassengerField, value: ChangedValue["value"]): string {
  return value === null ? "empty" : formatFieldValue(field, String(value));
}

/** Returns `null` for a change that the entry's title already states. */
function describeChangedValue({ field, previousValue, value }: ChangedValue): string | null {
  if (field === "checkedIn" || field === "override") {
    return null;
  }
  if (field === "deleted") {
    return value ? null : "The deleted record was restored";
  }
  return previousValue === null
    ? `${FIELD_LABELS[field]} added: ${formatValue(field, value)}`
    : `${FIELD_LABELS[field]} changed from ${formatValue(field, previousValue)} to ${formatValue(field, value)}`;
}

export function describeKeptValue({ field, value, requestedValue }: KeptValue): string {
  switch (field) {
    case "checkedIn":
      return "The newer check-in was kept";
    case "override":
    case "deleted":
      return "The other phone’s decision was kept";
    default:
      return `${FIELD_LABELS[field]} kept as ${formatValue(field, value)}, not ${formatValue(field, requestedValue)}`;
  }
}

function summarizeCheckIn({ status, changedValues }: AuditEntry): ActionSummary {
  const isFirstCheckIn = changedValues.some(({ field }) => field === "checkedIn");
  return {
    title: isFirstCheckIn ? "Passenger checked in" : "Checked in a second time",
    result: status,
    note: status === "green" ? undefined : `The status was ${status} when this check-in synced`,
  };
}

function summarizeOverride({ changedValues, keptValues }: AuditEntry): ActionSummary {
  switch (changedValues.find(({ field }) => field === "override")?.value) {
    case "green":
      return { title: "Override: boarding allowed", result: "green" };
    case "red":
      return { title: "Override: boarding stopped", result: "red" };
    case "none":
      return { title: "Override removed" };
    default:
      return { title: keptValues.length > 0 ? "Override not applied" : "Override updated" };
  }
}

function summarizeDocumentCheck(check: DocumentCheck): ActionSummary {
  const title = CHECK_TITLES[check.method][check.result];
  return check.result === "match"
    ? { title, result: "green" }
    : { title, result: "red", note: describeMismatch(check) };
}

function summarizeSignature({ rulesVersion, signerName }: Signature): ActionSummary {
  return {
    title: `Rules version ${rulesVersion} signed`,
    note: signerName ? `Signed by ${signerName}, the accompanying adult` : undefined,
  };
}

function summarizeAction(entry: AuditEntry, { documentChecks, signatures }: Evidence): ActionSummary {
  switch (entry.action) {
    case "create":
      return { title: "Added to the manifest" };
    case "edit":
      return { title: "Details edited" };
    case "delete":
      return { title: "Deleted from the manifest" };
    case "checkIn":
      return summarizeCheckIn(entry);
    case "undoCheckIn":
      return { title: entry.keptValues.length > 0 ? "Check-in not undone" : "Check-in undone" };
    case "override":
      return summarizeOverride(entry);
    case "overrideRemoved":
      return {
        title: "Override ended",
        result: "red",
        note: "A problem came up that the supervisor had not seen",
      };
    case "documentCheck": {
      const check = documentChecks.find(
        ({ passengerVersion }) => passengerVersion === entry.passengerVersion
      );
      return check ? summarizeDocumentCheck(check) : { title: "Passport checked" };
    }
    case "signature": {
      const signature = signatures.find(
        ({ passengerVersion }) => passengerVersion === entry.passengerVersion
      );
      return signature ? summarizeSignature(signature) : { title: "Rules signed" };
    }
  }
}

export function describeAuditEntry(entry: AuditEntry, evidence: Evidence): AuditEntryDescription {
  const { note, ...summary } = summarizeAction(entry, evidence);
  const notes = compact([
    note,
    entry.detail && `Reason: ${entry.detail}`,
    ...entry.changedValues.map(describeChangedValue),
    entry.merged && "Changes from two phones were merged",
    ...entry.keptValues.map(describeKeptValue),
    entry.pushedByName && `Synced later by ${entry.pushedByName}`,
  ]);
  return { ...summary, notes };
}
