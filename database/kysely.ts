// Kysely's ES module build contains a dynamic import() that the Hermes compiler rejects, so device code
// takes Kysely's values from this CommonJS import. Types are imported from "kysely" directly.
const kysely: typeof import("kysely") = require("kysely");

export const { Kysely, Migrator, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler, sql } = kysely;
