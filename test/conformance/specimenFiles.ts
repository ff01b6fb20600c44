// A specimen set is a directory with EF_*.bin files, and an expected.json that has an entry for each file.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

const EXPECTED_FILE_NAME = "expected.json";
const expectedEntriesSchema = z.record(z.string(), z.unknown());

export interface SpecimenFile {
  name: string;
  bytes: Uint8Array;
  expected: unknown;
}

export interface SpecimenSet {
  name: string;
  files: SpecimenFile[];
}

function loadSpecimenFiles(setDirectory: string): SpecimenFile[] {
  const entries = expectedEntriesSchema.parse(
    JSON.parse(readFileSync(join(setDirectory, EXPECTED_FILE_NAME), "utf8"))
  );
  return Object.entries(entries).map(([name, expected]) => ({
    name,
    bytes: new Uint8Array(readFileSync(join(setDirectory, name))),
    expected,
  }));
}

/** Loads each subdirectory of `directory` as one set. */
export function loadSpecimenSets(directory: string): SpecimenSet[] {
  if (!existsSync(directory)) {
    throw new Error(`Specimen directory ${directory} does not exist`);
  }
  const setNames = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
  if (setNames.length === 0) {
    throw new Error(`Specimen directory ${directory} has no subdirectory with ${EXPECTED_FILE_NAME}`);
  }
  return setNames.map((name) => ({ name, files: loadSpecimenFiles(join(directory, name)) }));
}
