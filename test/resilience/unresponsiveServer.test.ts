import { EventEmitter, once } from "node:events";
import { type HttpServer, startHttpServer } from "@/server/http/startHttpServer";
import { setUpPendingCheckIn } from "@/test/resilience/setUpPendingCheckIn";

const fixture = setUpPendingCheckIn();

describe("a server that accepts requests without answering", () => {
  const serverEvents = new EventEmitter();
  let server: HttpServer;

  beforeEach(async () => {
    server = await startHttpServer(() => serverEvents.emit("request"), { host: "127.0.0.1", port: 0 });
    fixture.device.transport.baseUrl = server.url;
  });
  afterEach(() => server.close(0));

  async function synchronizeUntilTimeout() {
    const { device } = fixture;
    device.transport.maxTimeoutMs = 50;
    const result = await device.synchronize();
    device.transport.maxTimeoutMs = Number.POSITIVE_INFINITY;
    return result;
  }

  it("makes the device offline after the timeout", async () => {
    expect(await synchronizeUntilTimeout()).toBe("offline");
  });

  it("does not block a write during the push", async () => {
    fixture.device.synchronize();
    await once(serverEvents, "request");

    await fixture.device.editPassenger(fixture.passengerId, { cabin: "9001" });

    expect(await fixture.device.listQueuedChanges()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
  });

  it("delays the check-in only until the server answers again", async () => {
    await synchronizeUntilTimeout();

    fixture.device.transport.baseUrl = fixture.api.url;
    await fixture.device.synchronize();

    expect((await fixture.getServerPassenger()).checkedIn).toBe(true);
  });
});
