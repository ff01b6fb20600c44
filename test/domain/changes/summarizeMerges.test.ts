import { summarizeMerges } from "@/domain/changes/summarizeMerges";
import { buildPassenger } from "@/test/support/builders";
import { buildTestAuditEntry } from "@/test/support/buildTestAuditEntry";

const KEPT_CABIN = { field: "cabin", value: "4079", requestedValue: "4181" };
const MERGED_ENTRY = buildTestAuditEntry({ passengerVersion: 2, merged: true, keptValues: [KEPT_CABIN] });
const LATER_ENTRY = buildTestAuditEntry({ passengerVersion: 3 });

describe("summarizeMerges", () => {
  it.each([
    [true, [MERGED_ENTRY]],
    [false, [MERGED_ENTRY, LATER_ENTRY]],
  ])("sets isLatestChangeMerged to %s from the latest entry", (expected, auditEntries) => {
    expect(summarizeMerges(buildPassenger(), auditEntries).isLatestChangeMerged).toBe(expected);
  });

  it("lists a kept value after a later change to another field", () => {
    const { keptValues } = summarizeMerges(buildPassenger({ cabin: "4079" }), [MERGED_ENTRY, LATER_ENTRY]);

    expect(keptValues).toEqual([KEPT_CABIN]);
  });

  it("omits a kept value that has been replaced", () => {
    const { keptValues } = summarizeMerges(buildPassenger({ cabin: "4181" }), [MERGED_ENTRY, LATER_ENTRY]);

    expect(keptValues).toEqual([]);
  });
});
