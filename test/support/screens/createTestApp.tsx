import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import type { Adapters } from "@/adapters/interfaces/adapters";
import { createServices, type Services } from "@/commands/createServices";
import { loadStoredState } from "@/commands/loadStoredState";
import { AppProviders } from "@/components/root/AppProviders";
import type { Role } from "@/domain/schemas/staffUser";
import { buildStaffUser } from "@/test/support/builders";
import {
  createFakeAdapters,
  type FakeAdapters,
  type FakeResponses,
} from "@/test/support/screens/createFakeAdapters";

/** Noon, local time, on the first day of `buildVoyage()`. */
const CURRENT_TIME = new Date("2027-06-03T12:00:00");

export interface TestApp {
  adapters: FakeAdapters;
  services: Services;
  /** Assign to it to make the API respond. It starts empty, so the device is offline. */
  responses: FakeResponses;
  /** Renders the real routes. Query the result with `screen` from "expo-router/testing-library". */
  renderRoute(url: string): void;
}

/** Returns an app in which a user with `role` is signed in, or nobody for `null`. */
export async function createTestApp(
  role: Role | null = "agent",
  adapterOverrides: Partial<Adapters> = {}
): Promise<TestApp> {
  const responses: FakeResponses = {};
  const adapters = Object.assign(createFakeAdapters(responses), adapterOverrides);
  const services = createServices(adapters);
  await loadStoredState(services);

  jest.useFakeTimers({ now: CURRENT_TIME });
  if (role) {
    const tokens = { accessToken: "access", refreshToken: "refresh", expiresAt: CURRENT_TIME.toISOString() };
    await services.sessionManager.startSession({ ...tokens, user: buildStaffUser({ role }) });
  }

  const dependencies = { adapters, services };
  const wrapper = ({ children }: { children: ReactNode }): ReactNode => (
    <AppProviders dependencies={dependencies}>{children}</AppProviders>
  );
  return {
    adapters,
    services,
    responses,
    renderRoute: (initialUrl) => renderRouter("./app", { initialUrl, wrapper }),
  };
}
