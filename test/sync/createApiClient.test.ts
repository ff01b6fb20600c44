import { addHours } from "date-fns/addHours";
import { userResponseSchema } from "@/domain/schemas/api";
import { SessionEndedError } from "@/sync/errors";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import {
  dropRequest,
  REFRESH_ROUTE,
  respondWithApiError,
  respondWithCaptivePortal,
} from "@/test/support/device/interceptors";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const USER_ROUTE = "GET /auth/user";

const fixture = setUpSyncFixture();
let device: TestDevice;

beforeEach(async () => {
  device = await fixture.addSyncedDevice("agent");
});

function requestUser() {
  return device.services.api.sendRequest({ url: "/auth/user" }, userResponseSchema);
}

function expireAccessTokens() {
  return fixture.api.storage.deleteExpiredTokens(addHours(Date.now(), 2));
}

function getSessionState() {
  return device.services.sessionStore.getState();
}

it("repeats a request after refreshing an expired access token", async () => {
  await expireAccessTokens();

  await requestUser();

  expect(device.transport.requests.map(({ route }) => route)).toEqual([
    USER_ROUTE,
    REFRESH_ROUTE,
    USER_ROUTE,
  ]);
});

it("sends one refresh for concurrent requests", async () => {
  await expireAccessTokens();

  await Promise.all([requestUser(), requestUser(), requestUser()]);

  expect(device.transport.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it("uses the refreshed token after a restart", async () => {
  await expireAccessTokens();
  await requestUser();
  await device.restartApp();

  await requestUser();

  expect(device.transport.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it.each([
  ["a network error", dropRequest],
  ["HTML with status 401", respondWithCaptivePortal(401)],
  ["status 429", respondWithApiError(429)],
  ["status 500", respondWithApiError(500)],
])("keeps the session usable when the refresh fails with %s", async (_description, interceptor) => {
  await expireAccessTokens();
  device.transport.interceptNextRequest(REFRESH_ROUTE, interceptor);
  await expect(requestUser()).rejects.toThrow();

  await expect(requestUser()).resolves.toMatchObject({ user: { role: "agent" } });
});

it("ends the session when the refresh is rejected", async () => {
  await fixture.api.storage.updateUser({ ...fixture.api.users.agent, active: false });

  await expect(requestUser()).rejects.toThrow(SessionEndedError);

  expect(getSessionState()).toEqual({ session: null, endReason: "refreshRejected" });
});

it("ends the session after one refresh when the new token is also rejected", async () => {
  device.transport.interceptRequests(USER_ROUTE, respondWithApiError(401));

  await expect(requestUser()).rejects.toThrow(SessionEndedError);

  expect(device.transport.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  expect(getSessionState().session).toBeNull();
});

describe("a 401 that arrives after another user signed in", () => {
  async function signInSupervisorFirst() {
    await device.signIn("supervisor");
    return respondWithApiError(401)();
  }

  it("does not repeat the request as that user", async () => {
    device.transport.interceptNextRequest(USER_ROUTE, signInSupervisorFirst);

    await expect(requestUser()).rejects.toThrow(SessionEndedError);
  });

  it("does not end that user's session", async () => {
    device.transport.interceptNextRequest(USER_ROUTE, respondWithApiError(401));
    device.transport.interceptNextRequest(USER_ROUTE, signInSupervisorFirst);

    await expect(requestUser()).rejects.toThrow(SessionEndedError);

    expect(getSessionState().session.user.role).toBe("supervisor");
  });
});
