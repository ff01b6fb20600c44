import { pendingChangeSchema } from "@/domain/schemas/pendingChange";
import { buildStrokesSvg } from "@/domain/strokesSvg";
import {
  buildCheckInChange,
  buildCreateChange,
  buildDocumentCheckChange,
  buildEditChange,
  buildOverrideChange,
  buildSignatureChange,
  buildUndoChange,
  buildVoyageChange,
} from "@/test/domain/changeBuilders";
import { buildStrokes } from "@/test/support/builders";

function listInvalidPaths(change) {
  return pendingChangeSchema.safeParse(change).error?.issues.map(({ path }) => path.join(".")) ?? [];
}

describe("pendingChangeSchema", () => {
  it("accepts an override reason of 10 characters", () => {
    expect(listInvalidPaths(buildOverrideChange("green", [], "1234567890"))).toEqual([]);
  });

  it.each(["123456789", " 123456789 ", "a         b"])("rejects the override reason %j", (reason) => {
    expect(listInvalidPaths(buildOverrideChange("green", [], reason))).toEqual(["payload.reason"]);
  });

  it("rejects an undo with a blank reason", () => {
    expect(listInvalidPaths(buildUndoChange(" "))).toEqual(["payload.reason"]);
  });

  it.each([{ status: "green" }, { statusReasons: [] }, { checkedIn: true }, { override: "green" }])(
    "rejects an edit that sets %j",
    (fields) => {
      expect(listInvalidPaths(buildEditChange(fields))).toEqual(["payload.fields"]);
    }
  );

  it("adds no field to an edit", () => {
    const { payload } = pendingChangeSchema.parse(buildEditChange({ cabin: "9001" }));

    expect(payload.fields).toStrictEqual({ cabin: "9001" });
  });

  it("rejects a create without a bookingCode", () => {
    expect(listInvalidPaths(buildCreateChange({ surname: "Berg" }))).toEqual(["payload.fields.bookingCode"]);
  });

  it("rejects a voyage edit that sets rulesVersion", () => {
    expect(listInvalidPaths(buildVoyageChange({ rulesVersion: 1 }))).toEqual(["payload.fields"]);
  });

  it.each(["name", "ship", "startDate", "endDate", "rulesText"])("rejects a blank voyage %s", (field) => {
    expect(listInvalidPaths(buildVoyageChange({ [field]: " " }))).toEqual([`payload.fields.${field}`]);
  });

  it.each([
    ["19 points", buildStrokesSvg(buildStrokes(19))],
    ["other markup", "<svg><script>alert(1)</script></svg>"],
  ])("rejects a signature with %s", (_, strokesSvg) => {
    expect(listInvalidPaths(buildSignatureChange({ strokesSvg }))).toEqual(["payload.strokesSvg"]);
  });

  it("rejects a chipFaceHash that is not a hash", () => {
    const change = buildDocumentCheckChange({ chipFaceHash: "data:image/jpeg;base64,AAAA" });

    expect(listInvalidPaths(change)).toEqual(["payload.chipFaceHash"]);
  });

  it.each([
    ["id", "1"],
    ["entity", "staffUser"],
    ["op", "patch"],
    ["baseVersion", -1],
    ["baseVersion", 1.5],
    ["createdAt", "yesterday"],
    ["deviceId", ""],
  ])("rejects the %s %j", (member, value) => {
    expect(listInvalidPaths({ ...buildCheckInChange(), [member]: value })).toEqual([member]);
  });
});
