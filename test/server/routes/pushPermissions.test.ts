import { randomUUID } from "node:crypto";
import { type ChangeDraft, draftPassengerUpsert } from "@/dev/seed/changeDrafts";
import type { Passenger } from "@/domain/schemas/passenger";
import { buildCheckInChange, completeChange } from "@/test/support/api/pendingChanges";
import { signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";

let api: TestApi;
let passenger: Passenger;
let overrideDraft: ChangeDraft;

beforeEach(async () => {
  api = await startTestApi();
  const voyage = await api.addVoyage();
  passenger = await api.addPassenger(voyage.id);
  overrideDraft = draftPassengerUpsert(passenger, {
    action: "override",
    override: "green",
    reason: "Identity card seen",
    overriddenReasonCodes: [],
  });
});
afterEach(() => api.close());

it.each([
  { sender: "agent", author: "supervisor" },
  { sender: "supervisor", author: "agent" },
])("rejects an override by the $author that the $sender pushes", async ({ sender, author }) => {
  const client = await signIn(api.url, sender);

  const [result] = await client.pushChanges([
    completeChange(overrideDraft, { authorId: api.users[author].id }),
  ]);

  expect(result.reason.code).toBe("forbidden");
});

it("applies a role change from the next request", async () => {
  const client = await signIn(api.url, "supervisor");
  await api.storage.updateUser({ ...api.users.supervisor, role: "agent" });

  const [result] = await client.pushChanges([
    completeChange(overrideDraft, { authorId: api.users.supervisor.id }),
  ]);

  expect(result.reason.code).toBe("forbidden");
});

it("acknowledges a replay after the sender has lost the permission", async () => {
  const client = await signIn(api.url, "supervisor");
  const override = completeChange(overrideDraft, { authorId: api.users.supervisor.id });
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

  const [result] = await client.pushChanges([completeChange(overrideDraft, { authorId: randomUUID() })]);

  expect(result.reason.code).toBe("forbidden");
});
