// Reads specimen chips through the real reader. docs/chip.md describes the directory's format.
import { attemptAsync } from "es-toolkit";
import { findSpecimenCheck } from "@/test/conformance/specimenChecks";
import { loadSpecimenSets, type SpecimenSet } from "@/test/conformance/specimenFiles";

interface CheckResult {
  name: string;
  error: Error | null;
}

async function checkSpecimenSet(set: SpecimenSet): Promise<CheckResult[]> {
  const results: CheckResult[] = [];
  for (const file of set.files) {
    const runCheck = findSpecimenCheck(file.name);
    if (runCheck) {
      const [error] = await attemptAsync<void, Error>(() => runCheck(file, set));
      results.push({ name: `${set.name}/${file.name}`, error });
    }
  }
  return results.length > 0
    ? results
    : [{ name: set.name, error: new Error("Set has no file that the reader uses") }];
}

async function runConformance(directory: string | undefined): Promise<void> {
  if (!directory) {
    throw new Error("Usage: npm run test:conformance -- DIRECTORY");
  }
  const results = (await Promise.all(loadSpecimenSets(directory).map(checkSpecimenSet))).flat();
  for (const { name, error } of results) {
    console.log(error ? `FAIL ${name}: ${error.message}` : `PASS ${name}`);
  }
  const failedCount = results.filter(({ error }) => error).length;
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runConformance(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
