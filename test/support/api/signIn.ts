import supertest from "supertest";
import { TEST_LOGINS } from "@/dev/testLogins";
import {
  type PassengerPage,
  type PushResult,
  passengerPageSchema,
  pushResponseSchema,
  type TokenResponse,
  tokenResponseSchema,
  type VoyageWithCounts,
  voyageListResponseSchema,
} from "@/domain/schemas/api";
import type { Role } from "@/domain/schemas/staffUser";

/** Its methods throw unless the response has status 200 and matches the contract's schema. */
export interface SignedInClient {
  tokens: TokenResponse;
  /** Sends the access token with every request. */
  http: supertest.Agent;
  pushChanges(changes: unknown[]): Promise<PushResult[]>;
  listVoyages(): Promise<VoyageWithCounts[]>;
  getPage(voyageId: string, since?: string): Promise<PassengerPage>;
}

export function postLogin(url: string, credentials: object): supertest.Test {
  return supertest(url).post("/auth/login").send(credentials);
}

export async function signIn(url: string, role: Role): Promise<SignedInClient> {
  const loginResponse = await postLogin(url, TEST_LOGINS[role]).expect(200);
  const tokens = tokenResponseSchema.parse(loginResponse.body);
  const http = supertest.agent(url).auth(tokens.accessToken, { type: "bearer" });
  return {
    tokens,
    http,
    async pushChanges(changes) {
      const { body } = await http.post("/sync/push").send(changes).expect(200);
      return pushResponseSchema.parse(body);
    },
    async listVoyages() {
      const { body } = await http.get("/voyages").expect(200);
      return voyageListResponseSchema.parse(body).voyages;
    },
    async getPage(voyageId, since) {
      const { body } = await http.get(`/voyages/${voyageId}/passengers`).query({ since }).expect(200);
      return passengerPageSchema.parse(body);
    },
  };
}
