import { randomUUID } from "node:crypto";
import supertest from "supertest";
import {
  draftDelete,
  draftDocumentCheck,
  draftPassengerUpsert,
  draftSignature,
  draftVoyageUpsert,
} from "@/dev/seed/changeDrafts";
import { TEST_LOGINS } from "@/dev/testLogins";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Voyage } from "@/domain/schemas/voyage";
import { createApp } from "@/server/createApp";
import { SILENT_LOGGER } from "@/test/support/api/openTestStorage";
import { completeChange } from "@/test/support/api/pendingChanges";
import { signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";
import { buildDocumentCheck, buildSignature, buildVoyageFields } from "@/test/support/builders";

/** The columns of both tables. `deactivated` is an administrator who signed in before the deactivation. */
const CALLERS = ["agent", "supervisor", "admin", "deactivated", "noToken", "unknownToken"];

/** Each cell is the status of the response. */
const ENDPOINT_TABLE = {
  "GET /health": [200, 200, 200, 200, 200, 200],
  "POST /auth/login": [200, 200, 200, 401, 200, 200],
  "POST /auth/refresh": [200, 200, 200, 401, 400, 401],
  "POST /auth/logout": [204, 204, 204, 401, 401, 401],
  "POST /auth/password": [204, 204, 204, 401, 401, 401],
  "GET /auth/user": [200, 200, 200, 401, 401, 401],
  "GET /voyages": [200, 200, 200, 401, 401, 401],
  "GET /voyages/:voyageId/passengers": [200, 200, 200, 401, 401, 401],
  "POST /voyages/:voyageId/import": [403, 403, 200, 401, 401, 401],
  "POST /sync/push": [200, 200, 200, 401, 401, 401],
  "GET /search": [200, 200, 200, 401, 401, 401],
  "GET /staff": [403, 403, 200, 401, 401, 401],
  "POST /staff": [403, 403, 201, 401, 401, 401],
  "PATCH /staff/:userId": [403, 403, 200, 401, 401, 401],
};

/** Each cell is the outcome or rejection code of the change, or the status of a rejected push. */
const CHANGE_TABLE = {
  createVoyage: ["forbidden", "forbidden", "applied", 401, 401, 401],
  editVoyage: ["forbidden", "forbidden", "applied", 401, 401, 401],
  deleteVoyage: ["forbidden", "forbidden", "applied", 401, 401, 401],
  createPassenger: ["applied", "applied", "applied", 401, 401, 401],
  editPassenger: ["applied", "applied", "applied", 401, 401, 401],
  deletePassenger: ["forbidden", "forbidden", "applied", 401, 401, 401],
  checkIn: ["applied", "applied", "applied", 401, 401, 401],
  undoCheckIn: ["applied", "applied", "applied", 401, 401, 401],
  setOverride: ["forbidden", "applied", "forbidden", 401, 401, 401],
  removeOverride: ["forbidden", "applied", "forbidden", 401, 401, 401],
  documentCheck: ["applied", "applied", "applied", 401, 401, 401],
  signature: ["applied", "applied", "applied", 401, 401, 401],
};

let api: TestApi;
let voyage: Voyage;
let passenger: Passenger;

beforeEach(async () => {
  api = await startTestApi();
  voyage = await api.addVoyage();
  passenger = await api.addPassenger(voyage.id);
});
afterEach(() => api.close());

function listCells(table) {
  return Object.entries(table).flatMap(([rowName, cells]) =>
    CALLERS.map((caller, index) => [rowName, caller, cells[index]])
  );
}

async function createClient(caller) {
  const role = caller in TEST_LOGINS ? caller : "admin";
  const account = { user: api.users[role], login: TEST_LOGINS[role] };
  if (caller === "noToken") {
    return { ...account, http: supertest.agent(api.url), tokens: {} };
  }
  if (caller === "unknownToken") {
    const http = supertest.agent(api.url).auth("unknown", { type: "bearer" });
    return { ...account, http, tokens: { refreshToken: "unknown" } };
  }
  const { http, tokens } = await signIn(api.url, role);
  if (caller === "deactivated") {
    await api.storage.updateUser({ ...account.user, active: false });
  }
  return { ...account, http, tokens };
}

function sendValidRequest({ http, login, tokens }, endpoint) {
  const bodies = {
    "POST /auth/login": login,
    "POST /auth/refresh": { refreshToken: tokens.refreshToken },
    "POST /auth/password": { currentPassword: login.password, newPassword: "second password" },
    "POST /voyages/:voyageId/import": Buffer.from(
      "Surname,Given names,Passport number\nVogt,Lena,C01X00T47\n"
    ),
    "POST /sync/push": [],
    "POST /staff": { ...TEST_LOGINS.agent, email: "lena@example.com" },
    "PATCH /staff/:userId": { role: "admin" },
  };
  const [method, pathPattern] = endpoint.split(" ");
  const path = pathPattern.replace(":voyageId", voyage.id).replace(":userId", api.users.agent.id);
  const query = endpoint === "GET /search" ? { q: passenger.surname } : {};
  return http[method.toLowerCase()](path).query(query).send(bodies[endpoint]);
}

function buildDrafts() {
  const newRecord = { id: randomUUID(), voyageId: voyage.id, version: 0 };
  const override = { action: "override", reason: "Identity card seen", overriddenReasonCodes: [] };
  const { comparedValues } = buildDocumentCheck();
  const { rulesVersion, rulesTextHash, strokesSvg } = buildSignature();
  return {
    createVoyage: draftVoyageUpsert(newRecord, buildVoyageFields()),
    editVoyage: draftVoyageUpsert(voyage, { name: "Baltic Capitals" }),
    deleteVoyage: draftDelete(voyage),
    createPassenger: draftPassengerUpsert(newRecord, {
      action: "create",
      fields: { bookingCode: "NF-1", surname: "Vogt" },
    }),
    editPassenger: draftPassengerUpsert(passenger, { action: "edit", fields: { cabin: "9001" } }),
    deletePassenger: draftDelete(passenger),
    checkIn: draftPassengerUpsert(passenger, { action: "checkIn" }),
    undoCheckIn: draftPassengerUpsert(passenger, { action: "undoCheckIn", reason: "Wrong passenger" }),
    setOverride: draftPassengerUpsert(passenger, { ...override, override: "green" }),
    removeOverride: draftPassengerUpsert(passenger, { ...override, override: "none" }),
    documentCheck: draftDocumentCheck(passenger, randomUUID(), { comparedValues }),
    signature: draftSignature(passenger, randomUUID(), { rulesVersion, rulesTextHash, strokesSvg }),
  };
}

it("has a table row for every route of the app", () => {
  const { router } = createApp({ storage: api.storage, logger: SILENT_LOGGER });
  const routes = router.stack
    .flatMap((layer) => layer.handle.stack ?? layer)
    .flatMap(({ route }) => route ?? []);

  const endpoints = routes.flatMap(({ methods, path }) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  );

  expect(endpoints.sort()).toEqual(Object.keys(ENDPOINT_TABLE).sort());
});

it.each(listCells(ENDPOINT_TABLE))("answers %s from %s with %d", async (endpoint, caller, expectedStatus) => {
  const { status } = await sendValidRequest(await createClient(caller), endpoint);

  expect(status).toBe(expectedStatus);
});

it.each(listCells(CHANGE_TABLE))(
  "answers the change %s from %s with %s",
  async (changeType, caller, expected) => {
    const { http, user } = await createClient(caller);
    const change = completeChange(buildDrafts()[changeType], { authorId: user.id });

    const { status, body } = await http.post("/sync/push").send([change]);

    expect(status === 200 ? (body[0].reason?.code ?? body[0].outcome) : status).toBe(expected);
  }
);
