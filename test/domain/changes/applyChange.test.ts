import { randomUUID } from "node:crypto";
import {
  buildCheckInChange,
  buildDeleteChange,
  buildDocumentCheckChange,
  buildEditChange,
  buildOverrideChange,
  buildSignatureChange,
  buildUndoChange,
} from "@/test/domain/changeBuilders";
import { FakeRecordStore } from "@/test/domain/FakeRecordStore";
import { buildPassenger } from "@/test/support/builders";

const CHANGES_BY_ACTION = [
  ["edit", buildEditChange({ cabin: "9001" })],
  ["checkIn", buildCheckInChange()],
  ["undoCheckIn", buildUndoChange()],
  ["override", buildOverrideChange("red")],
  ["delete", buildDeleteChange()],
  ["documentCheck", buildDocumentCheckChange()],
  ["signature", buildSignatureChange()],
];

describe("applyChange", () => {
  it.each(CHANGES_BY_ACTION)("increments the passenger version for %s", async (_, change) => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ version: 7 })] });

    const { record } = await store.commitChange(change, { baseVersion: 7 });

    expect(record.version).toBe(8);
  });

  it.each(CHANGES_BY_ACTION)("advances updatedAt for %s despite an early device clock", async (_, change) => {
    const passenger = buildPassenger();
    const store = new FakeRecordStore({ passengers: [passenger] });

    const { record } = await store.commitChange(change, { createdAt: "2001-01-01T00:00:00.000Z" });

    expect(Date.parse(record.updatedAt)).toBeGreaterThan(Date.parse(passenger.updatedAt));
  });

  it.each(CHANGES_BY_ACTION)("writes one auditEntry with the change id for %s", async (action, change) => {
    const { writes } = await new FakeRecordStore().commitChange(change);

    expect(writes.auditEntries).toMatchObject([
      { id: change.id, action, at: change.createdAt, byUser: change.authorId, pushedBy: null },
    ]);
  });

  it("names both users in the auditEntry when the sender is not the author", async () => {
    const author = { id: randomUUID(), displayName: "Eva Berg" };
    const sender = { id: randomUUID(), displayName: "Omar Haddad" };

    const { writes } = await new FakeRecordStore().commitChange(buildCheckInChange(), { author, sender });

    expect(writes.auditEntries).toMatchObject([
      { byUser: author.id, byUserName: "Eva Berg", pushedBy: sender.id, pushedByName: "Omar Haddad" },
    ]);
  });

  it.each([
    ["voyageId", "voyageNotFound"],
    ["entityId", "passengerNotFound"],
  ])("rejects an unknown %s with %s", async (member, code) => {
    const result = new FakeRecordStore().commitChange(buildCheckInChange(), { [member]: randomUUID() });

    await expect(result).rejects.toMatchObject({ code });
  });

  it("rejects a change to a passenger of another voyage", async () => {
    const store = new FakeRecordStore({ passengers: [buildPassenger({ voyageId: randomUUID() })] });

    await expect(store.commitChange(buildCheckInChange())).rejects.toMatchObject({
      code: "passengerNotFound",
    });
  });
});
