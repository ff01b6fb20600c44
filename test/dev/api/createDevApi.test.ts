import supertest from "supertest";
import { buildCheckInChange } from "@/test/support/api/pendingChanges";
import { signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";

let api: TestApi;
let http: supertest.Agent;

beforeEach(async () => {
  api = await startTestApi();
  http = supertest(api.url);
});
afterEach(() => api.close());

it("keeps the fault settings that an update omits", async () => {
  await http.put("/dev/faults").send({ rejectsPushes: true });

  await http.put("/dev/faults").send({ delayMs: 500 });

  expect((await http.get("/dev/faults")).body).toEqual({
    delayMs: 500,
    isOffline: false,
    rejectsPushes: true,
  });
});

it.each([{ delayMs: -1 }, { offline: true }])("rejects the fault settings %j", async (settings) => {
  expect(await http.put("/dev/faults").send(settings)).toMatchObject({
    status: 400,
    body: { error: { code: "invalidRequest" } },
  });
});

it("closes the connection when isOffline is true", async () => {
  api.setFaults({ isOffline: true });

  await expect(http.get("/health")).rejects.toMatchObject({ code: "ECONNRESET" });
});

it("withholds the response during delayMs", async () => {
  api.setFaults({ delayMs: 600_000 });

  await expect(http.get("/health").timeout(200)).rejects.toMatchObject({ code: "ECONNABORTED" });
});

it("responds after delayMs", async () => {
  api.setFaults({ delayMs: 1 });

  expect(await http.get("/health")).toMatchObject({ status: 200 });
});

it("exempts the /dev routes from faults", async () => {
  api.setFaults({ isOffline: true, delayMs: 600_000 });

  expect(await http.get("/dev/faults")).toMatchObject({ status: 200 });
});

it("rejects a change without applying it when rejectsPushes is true", async () => {
  const passenger = await api.addPassenger((await api.addVoyage()).id);
  const client = await signIn(api.url, "agent");
  const checkIn = buildCheckInChange(passenger);
  api.setFaults({ rejectsPushes: true });

  const results = await client.pushChanges([checkIn]);

  expect(results).toMatchObject([{ id: checkIn.id, reason: { code: "simulatedRejection" } }]);
  expect(await api.getPassenger(passenger.id)).toEqual(passenger);
});

it("allows requests from the browser preview's origin", async () => {
  const { headers } = await http.get("/health").set("Origin", "http://localhost:8082");

  expect(headers["access-control-allow-origin"]).toBe("*");
});
