import { randomUUID } from "node:crypto";
import {
  type ChangeDraft,
  draftDelete,
  draftPassengerUpsert,
  draftVoyageUpsert,
} from "@/dev/seed/changeDrafts";
import type { Passenger } from "@/domain/schemas/passenger";
import { buildCheckInChange, completeChange } from "@/test/support/api/pendingChanges";
import { signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";

let api: TestApi;
let passenger: Passenger;
let drafts: Record<string, ChangeDraft>;

beforeEach(async () => {
  api = await startTestApi();
  const voyage = await api.addVoyage();
  passenger = await api.addPassenger(voyage.id);
  drafts = {
    checkIn: draftPassengerUpsert(passenger, { action: "checkIn" }),
    override: draftPassengerUpsert(passenger, {
      action: "override",
      override: "green",
      reason: "Identity card seen",
      overriddenReasonCodes: [],
    }),
    deletePassenger: draftDelete(passenger),
    editVoyage: draftVoyageUpsert(voyage, { name: "Baltic Capitals" }),
  };
});
afterEach(() => api.close());

it.each([
  ["agent", "checkIn", "applied"],
  ["agent", "override", "forbidden"],
  ["agent", "deletePassenger", "forbidden"],
  ["agent", "editVoyage", "forbidden"],
  ["supervisor", "checkIn", "applied"],
  ["supervisor", "override", "applied"],
  ["supervisor", "deletePassenger", "forbidden"],
  ["supervisor", "editVoyage", "forbidden"],
  ["admin", "checkIn", "applied"],
  ["admin", "override", "forbidden"],
  ["admin", "deletePassenger", "applied"],
  ["admin", "editVoyage", "applied"],
])("answers the %s's %s with %s", async (role, action, expected) => {
  const client = await signIn(api.url, role);

  const [result] = await client.pushChanges([
    completeChange(drafts[action], { authorId: api.users[role].id }),
  ]);

  expect(result.reason?.code ?? result.outcome).toBe(expected);
});

it.each([
  { sender: "agent", author: "supervisor" },
  { sender: "supervisor", author: "agent" },
])("rejects an override by the $author that the $sender pushes", async ({ sender, author }) => {
  const client = await signIn(api.url, sender);

  const [result] = await client.pushChanges([
    completeChange(drafts.override, { authorId: api.users[author].id }),
  ]);

  expect(result.reason.code).toBe("forbidden");
});

it("applies a role change from the next request", async () => {
  const client = await signIn(api.url, "supervisor");
  await api.storage.updateUser({ ...api.users.supervisor, role: "agent" });

  const [result] = await client.pushChanges([
    completeChange(drafts.override, { authorId: api.users.supervisor.id }),
  ]);

  expect(result.reason.code).toBe("forbidden");
});

it("acknowledges a replay after the sender has lost the permission", async () => {
  const client = await signIn(api.url, "supervisor");
  const override = completeChange(drafts.override, { authorId: api.users.supervisor.id });
  await client.pushChanges([override]);
  await api.storage.updateUser({ ...api.users.supervisor, role: "agent" });

  const [result] = await client.pushChanges([override]);

  expect(result.outcome).toBe("applied");
});

it("names both users when another user pushes a deactivated agent's check-in", async () => {
  const client = await signIn(api.url, "supervisor");
  await api.storage.updateUser({ ...api.users.agent, active: false });

  await client.pushChanges([buildCheckInChange(passenger, { authorId: api.users.agent.id })]);

  const { auditEntries } = await client.getPage(passenger.voyageId);
  expect(auditEntries.at(-1)).toMatchObject({
    action: "checkIn",
    byUserName: "Jonas Lind",
    pushedByName: "Noor Sandvik",
  });
});

it("applies a check-in by an unknown author", async () => {
  const client = await signIn(api.url, "agent");

  const [result] = await client.pushChanges([buildCheckInChange(passenger, { authorId: randomUUID() })]);

  expect(result.record).toMatchObject({ checkedIn: true, checkedInByName: "Unknown user" });
});

it("rejects an override by an unknown author", async () => {
  const client = await signIn(api.url, "supervisor");

  const [result] = await client.pushChanges([completeChange(drafts.override, { authorId: randomUUID() })]);

  expect(result.reason.code).toBe("forbidden");
});
