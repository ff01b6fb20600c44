import { randomBytes } from "node:crypto";
import { Client, type QueryResultRow } from "pg";
import { getErrorMessage } from "@/server/getErrorMessage";

const SERVER_URL = process.env.TEST_DATABASE_URL || "postgres://postgres@localhost:5432/postgres";

export interface TestDatabase {
  url: string;
  /** Runs `statement` on a connection of its own, and returns the rows. */
  runQuery(statement: string): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

async function runQuery(databaseUrl: string, statement: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name on the server of `TEST_DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `pierside_test_${randomBytes(8).toString("hex")}`;
  const url = new URL(SERVER_URL);
  url.pathname = name;
  try {
    await runQuery(SERVER_URL, `create database ${name} template template0 encoding 'UTF8'`);
  } catch (error) {
    throw new Error(
      `These tests need a PostgreSQL server at ${url.host} and a user that can create databases. ` +
        `Start one or set TEST_DATABASE_URL. Cause: ${getErrorMessage(error)}`,
      { cause: error }
    );
  }
  return {
    url: url.href,
    runQuery: (statement) => runQuery(url.href, statement),
    async drop() {
      await runQuery(SERVER_URL, `drop database if exists ${name} with (force)`);
    },
  };
}
