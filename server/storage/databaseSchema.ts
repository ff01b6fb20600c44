import type { Kysely } from "kysely";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Role } from "@/domain/schemas/staffUser";
import type { Voyage } from "@/domain/schemas/voyage";
import type { AppliedChange, VoyageSummary } from "@/server/storage/types";

/** The tables that the query builder reads or writes. The migrations define the complete schema. */
export interface DatabaseSchema {
  users: {
    id: string;
    email: string;
    display_name: string;
    role: Role;
    active: boolean;
    password_hash: string;
  };
  sessions: { refresh_token_hash: string; user_id: string; expires_at: Date };
  access_tokens: { access_token_hash: string; refresh_token_hash: string; expires_at: Date };
  voyages: { id: string; start_date: string; end_date: string; deleted: boolean; record: Voyage };
  voyage_summaries: { voyage_id: string; summary: VoyageSummary };
  passengers: {
    id: string;
    voyage_id: string;
    updated_at: Date;
    deleted: boolean;
    active_booking_code: string | null;
    record: Passenger;
  };
  search_entries: { passenger_id: string; voyage_id: string; sort_key: string; search_text: string | null };
  applied_changes: { id: string; record_id: string; outcome: AppliedChange["outcome"] };
}

export type Database = Kysely<DatabaseSchema>;

/** The append-only tables, which have the same columns. */
export type PassengerChildTable = "document_checks" | "signatures" | "audit_entries";
