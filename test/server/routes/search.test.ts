import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import supertest from "supertest";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import { searchResponseSchema } from "@/domain/schemas/search";
import type { Voyage } from "@/domain/schemas/voyage";
import { STORAGE_KINDS } from "@/test/support/api/openTestStorage";
import { type SignedInClient, signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";

describe.each(STORAGE_KINDS)("GET /search on %s", (storage) => {
  let api: TestApi;
  let client: SignedInClient;
  let voyage: Voyage;

  beforeAll(async () => {
    api = await startTestApi({ storage });
    client = await signIn(api.url, "agent");
  });
  afterAll(() => api.close());
  beforeEach(async () => {
    await Promise.all((await client.listVoyages()).map(({ id }) => api.deleteVoyage(id)));
    voyage = await api.addVoyage({ name: "Norwegian Fjords" });
  });

  async function requestSearch(query: string, voyageIds?: string | string[]) {
    const { body } = await client.http.get("/search").query({ q: query, voyageIds }).expect(200);
    return searchResponseSchema.parse(body);
  }

  async function listPassengerIds(query: string, voyageIds?: string | string[]) {
    return (await requestSearch(query, voyageIds)).results.map(({ passenger }) => passenger.id);
  }

  async function addPassengerToNewVoyage(daysUntilStart: number, fields = {}) {
    const { id } = await api.addVoyage({ startDate: addCalendarDays(toIsoDate(new Date()), daysUntilStart) });
    return api.addPassenger(id, fields);
  }

  it("returns the passenger with the voyage, without its rules", async () => {
    const passenger = await api.addPassenger(voyage.id, { docNumber: "CB774190" });
    const { id, name, ship, startDate, endDate } = voyage;

    const { body } = await client.http.get("/search?q=CB774190&voyageIds=");

    expect(body).toEqual({
      results: [{ passenger, voyage: { id, name, ship, startDate, endDate } }],
      hasMore: false,
    });
  });

  it.each([
    ["mueller", { surname: "Müller" }],
    ["linnea akes", { surname: "Åkesson", givenNames: "Maja Linnea" }],
    ["ng", { surname: "Ng" }],
    ["王", { surname: "王" }],
    ["774190", { docNumber: "CB774190" }],
    [" nf-20417 ", { bookingCode: "NF-20417" }],
    ["14 Mar 1988", { birthDate: "1988-03-14" }],
    ["05/06/2007", { birthDate: "2007-05-06" }],
    ["05/06/2007", { birthDate: "2007-06-05" }],
  ])("matches %j to %j", async (query, fields) => {
    const { id } = await api.addPassenger(voyage.id, fields);

    expect(await listPassengerIds(query)).toEqual([id]);
  });

  it.each([
    ["", {}],
    ["% _ \\", {}],
    ["Aaron", { givenNames: "Sharon" }],
    ["maja berg", { givenNames: "Maja", surname: "Åkesson" }],
    ["8042", { cabin: "8042" }],
    ["1988-03-15", { birthDate: "1988-03-14" }],
    ["1988", { birthDate: "1988-03-14" }],
    ["fxww", { birthDate: "1988-03-14" }],
  ])("does not match %j to %j", async (query, fields) => {
    await api.addPassenger(voyage.id, { bookingCode: "NF-1", ...fields });

    expect(await listPassengerIds(query)).toEqual([]);
  });

  it.each([
    ["Lindqvist", 1],
    ["Åkesson", 0],
  ])("after an edit of the surname returns for %s %i results", async (query, expectedCount) => {
    const { id } = await api.addPassenger(voyage.id, { surname: "Åkesson" });

    await api.editPassenger(id, { surname: "Lindqvist" });

    expect(await listPassengerIds(query)).toHaveLength(expectedCount);
  });

  it("omits a deleted passenger", async () => {
    const { id } = await api.addPassenger(voyage.id, { surname: "Åkesson" });

    await api.deletePassenger(id);

    expect(await listPassengerIds("Åkesson")).toEqual([]);
  });

  it("omits the passengers of a deleted voyage", async () => {
    await api.addPassenger(voyage.id, { surname: "Åkesson" });

    await api.deleteVoyage(voyage.id);

    expect(await listPassengerIds("Åkesson", voyage.id)).toEqual([]);
  });

  it.each([
    ["comma-separated", (ids) => ids.join(",")],
    ["repeated", (ids) => ids],
  ])("searches only the %s voyageIds", async (_, formatIds) => {
    const [first, , third] = await Promise.all([10, 20, 30].map((days) => addPassengerToNewVoyage(days)));

    const passengerIds = await listPassengerIds("Åkesson", formatIds([first.voyageId, third.voyageId]));

    expect(passengerIds).toEqual([first.id, third.id]);
  });

  it("lists past voyages last, newest first", async () => {
    const passengers = await Promise.all(
      [0, -3, 5, 400, -10, -300].map((days) => addPassengerToNewVoyage(days))
    );

    expect(await listPassengerIds("Åkesson")).toEqual(passengers.map(({ id }) => id));
  });

  it("orders one voyage's passengers by name", async () => {
    const passengers = await Promise.all(
      ["Abara", "Åkesson", "Li", "Lia"].map((surname) => api.addPassenger(voyage.id, { surname }))
    );

    expect(await listPassengerIds("Maja")).toEqual(passengers.map(({ id }) => id));
  });

  it.each([
    [50, false],
    [51, true],
  ])("returns 50 of %i matches with hasMore %s", async (passengerCount, hasMore) => {
    await Promise.all(range(passengerCount).map(() => api.addPassenger(voyage.id)));

    const response = await requestSearch("Maja");

    expect([response.results.length, response.hasMore]).toEqual([50, hasMore]);
  });

  it("drops a past voyage's match at the limit", async () => {
    const pastPassenger = await addPassengerToNewVoyage(-30, { surname: "Abara" });
    await Promise.all(range(60).map(() => api.addPassenger(voyage.id, { surname: "Berg" })));

    expect(await listPassengerIds("Maja")).not.toContain(pastPassenger.id);
  });

  it.each([
    ["no q", {}],
    ["a repeated q", { q: ["a", "b"] }],
    ["a q of 201 characters", { q: "a".repeat(201) }],
    ["a malformed voyage id", { q: "a", voyageIds: "1" }],
    [
      "201 voyage ids",
      {
        q: "a",
        voyageIds: range(201)
          .map(() => randomUUID())
          .join(","),
      },
    ],
  ])("responds with 400 to %s", async (_, params) => {
    expect((await client.http.get("/search").query(params)).status).toBe(400);
  });

  it("responds with 401 without an access token", async () => {
    expect((await supertest(api.url).get("/search?q=a")).status).toBe(401);
  });
});
