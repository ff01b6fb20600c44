// Route patterns and common faults for TestTransport.
import { noop } from "es-toolkit";
import { passengerPageSchema } from "@/domain/schemas/api";
import type { Interceptor } from "@/test/support/device/TestTransport";

export const ANY_ROUTE = /./;
export const PUSH_ROUTE = "POST /sync/push";
export const REFRESH_ROUTE = "POST /auth/refresh";
export const VOYAGE_LIST_ROUTE = "GET /voyages";
export const FEED_ROUTE = /^GET \/voyages\/.+\/passengers$/;

export function getFeedRoute(voyageId: string): string {
  return `GET /voyages/${voyageId}/passengers`;
}

export const dropRequest: Interceptor = () => Promise.reject(new Error("The request was dropped"));

/** The server handles the request, but the device receives a network error. */
export const dropResponse: Interceptor = async (_request, forwardRequest) => {
  await forwardRequest();
  throw new Error("The response was dropped");
};

/** The request stays open until it times out or is cancelled. */
export const stallRequest: Interceptor = () => new Promise(noop);

export function respondWithApiError(status: number, code = "simulatedError"): Interceptor {
  return () => ({ status, data: { error: { code, message: `Simulated status ${status}` } } });
}

export function respondWithCaptivePortal(status: number): Interceptor {
  return () => ({ status, data: "<html><body>Accept the terms to use this network</body></html>" });
}

/** Answers as a server with a page size of 1 would. */
export const truncatePage: Interceptor = async (_request, forwardRequest) => {
  const response = await forwardRequest();
  const page = passengerPageSchema.safeParse(response.data).data;
  const [passenger, nextPassenger] = page?.passengers ?? [];
  if (!(page && passenger && nextPassenger)) {
    return response;
  }
  const isInPage = ({ passengerId }: { passengerId: string }): boolean => passengerId === passenger.id;
  const data = {
    voyage: page.voyage,
    passengers: [passenger],
    documentChecks: page.documentChecks.filter(isInPage),
    signatures: page.signatures.filter(isInPage),
    auditEntries: page.auditEntries.filter(isInPage),
    nextCursor: passenger.updatedAt,
    hasMore: true,
  };
  return { ...response, data };
};
