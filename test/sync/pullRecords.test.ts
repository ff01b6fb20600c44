import { setOpenVoyage } from "@/commands/syncCommands";
import { seedGeneratedVoyage } from "@/dev/seed/seedGeneratedVoyage";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import { readPassengerPage } from "@/server/sync/readPassengerPage";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import {
  dropRequest,
  dropResponse,
  FEED_ROUTE,
  getFeedRoute,
  PUSH_ROUTE,
} from "@/test/support/device/interceptors";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();

function addVoyageOnDays(startDayOffset, endDayOffset) {
  const today = toIsoDate(new Date());
  return fixture.api.addVoyage({
    startDate: addCalendarDays(today, startDayOffset),
    endDate: addCalendarDays(today, endDayOffset),
  });
}

describe("automatic download", () => {
  it.each([
    ["2031-05-01", "2031-05-09", "notStarted"],
    ["2031-05-01", "2031-05-10", "complete"],
    ["2031-05-13", "2031-05-20", "complete"],
    ["2031-05-14", "2031-05-20", "notStarted"],
  ])("on 2031-05-10 leaves a voyage from %s to %s %s", async (startDate, endDate, expectedState) => {
    const voyage = await fixture.api.addVoyage({ startDate, endDate });
    const device = await fixture.addDevice();
    device.adapters.clock.offsetMs = new Date("2031-05-10T12:00:00").getTime() - Date.now();

    await device.synchronize();

    expect((await device.findVoyageDetails(voyage.id)).downloadState).toBe(expectedState);
  });

  it("downloads a later voyage when it is opened", async () => {
    const voyage = await addVoyageOnDays(30, 37);
    const device = await fixture.addSyncedDevice();

    setOpenVoyage(device.services, voyage.id);
    await device.synchronize("openVoyage");

    expect((await device.findVoyageDetails(voyage.id)).downloadState).toBe("complete");
  });

  it("keeps pulling a voyage after it is closed", async () => {
    const voyage = await addVoyageOnDays(30, 37);
    const device = await fixture.addDevice();
    setOpenVoyage(device.services, voyage.id);
    await device.synchronize();
    setOpenVoyage(device.services, null);
    await fixture.api.addPassenger(voyage.id);

    await device.synchronize();

    expect((await device.findVoyageDetails(voyage.id)).manifestCounts.total).toBe(1);
  });
});

describe("a download of several pages", () => {
  let device: TestDevice;
  let voyageId: string;

  beforeEach(async () => {
    device = await fixture.addSyncedDevice();
    ({ voyageId } = await seedGeneratedVoyage(fixture.api.storage, { passengerCount: 800 }));
  });

  function dropSecondPage() {
    return device.transport.interceptRequests(getFeedRoute(voyageId), ({ params }, forwardRequest) =>
      params.since ? dropRequest() : forwardRequest()
    );
  }

  it("reports its progress after an interruption", async () => {
    dropSecondPage();

    await device.synchronize();

    expect(await device.findVoyageDetails(voyageId)).toMatchObject({
      downloadState: "partial",
      counts: { total: 800 },
      manifestCounts: { total: 750 },
    });
  });

  it("resumes from its cursor after a restart", async () => {
    const restoreNetwork = dropSecondPage();
    await device.synchronize();
    restoreNetwork();
    await device.restartApp();
    device.transport.clearRequests();

    await device.synchronize();

    expect(device.transport.listRequests(getFeedRoute(voyageId))).toHaveLength(1);
    expect((await device.findVoyageDetails(voyageId)).manifestCounts.total).toBe(800);
  });

  it("requests the second page before the first is saved", async () => {
    const savedCounts: number[] = [];
    const onChange = jest.fn();
    device.transport.interceptRequests(getFeedRoute(voyageId), (_request, forwardRequest) => {
      device.services.database.subscribe(onChange);
      savedCounts.push(onChange.mock.calls.length);
      return forwardRequest();
    });

    await device.synchronize();

    expect(savedCounts).toEqual([0, 0]);
  });

  it("skips no passenger when the first page cannot be saved", async () => {
    // Only the first page has enough passengers for an insert of 100 rows.
    device.adapters.databaseFile.failingSqlPattern = /into "passengers".* values (\([?, ]+\), ){100}/;
    const failedResult = await device.synchronize();
    device.adapters.databaseFile.failingSqlPattern = null;

    await device.synchronize();

    expect(failedResult).toBe("failed");
    expect((await device.findVoyageDetails(voyageId)).manifestCounts.total).toBe(800);
  });

  it("polls another open voyage between two pages", async () => {
    setOpenVoyage(device.services, fixture.voyageId);

    await device.synchronize();

    expect(device.transport.listRequests(FEED_ROUTE).map(({ route }) => route)).toEqual(
      [fixture.voyageId, voyageId, fixture.voyageId, voyageId].map(getFeedRoute)
    );
  });

  it("pushes a check-in between two pages", async () => {
    device.transport.interceptNextRequest(getFeedRoute(voyageId), async (_request, forwardRequest) => {
      await device.checkInPassenger(fixture.passengerId);
      device.transport.clearRequests();
      return forwardRequest();
    });

    await device.synchronize();

    expect(device.transport.requests[0].route).toBe(PUSH_ROUTE);
  });
});

describe("a poll of the open voyage", () => {
  let device: TestDevice;

  beforeEach(async () => {
    await fixture.api.addVoyage();
    device = await fixture.addSyncedDevice();
    setOpenVoyage(device.services, fixture.voyageId);
  });

  it("requests only that voyage's changes since the cursor", async () => {
    const { updatedAt } = await fixture.api.getPassenger(fixture.passengerId);

    await device.synchronize("openVoyage");

    expect(device.transport.requests).toMatchObject([
      { route: getFeedRoute(fixture.voyageId), params: { since: updatedAt } },
    ]);
  });

  it("has a timeout of 10 s, which limits the delay of a push", async () => {
    await device.synchronize("openVoyage");

    expect(device.transport.requests[0].timeoutMs).toBe(10_000);
  });

  it("notifies no live query when it is empty", async () => {
    const onChange = jest.fn();
    device.services.database.subscribe(onChange);

    await device.synchronize("openVoyage");

    expect(onChange).not.toHaveBeenCalled();
  });

  it("keeps the cursor when the page cannot be saved", async () => {
    await fixture.api.editPassenger(fixture.passengerId, { cabin: "9001" });
    device.adapters.databaseFile.failingSqlPattern = /into "manifestEntries"/;
    const failedResult = await device.synchronize("openVoyage");
    device.adapters.databaseFile.failingSqlPattern = null;

    await device.synchronize("openVoyage");

    expect(failedResult).toBe("failed");
    expect((await device.getPassenger(fixture.passengerId)).cabin).toBe("9001");
  });

  it("ignores the lower versions of a stale page", async () => {
    const stalePage = await readPassengerPage(fixture.api.storage, fixture.voyageId, new Date(0));
    await fixture.api.editVoyage(fixture.voyageId, { name: "Baltic Capitals" });
    await device.checkInPassenger(fixture.passengerId);
    await device.synchronize("openVoyage");
    device.transport.interceptNextRequest(FEED_ROUTE, () => ({ status: 200, data: stalePage }));

    await device.synchronize("openVoyage");

    expect(await device.getDetails(fixture.passengerId)).toMatchObject({
      passenger: { checkedIn: true },
      voyage: { name: "Baltic Capitals" },
    });
  });

  it("acknowledges a pending change by its audit entry", async () => {
    await device.checkInPassenger(fixture.passengerId);
    device.transport.interceptRequests(PUSH_ROUTE, dropResponse);

    await device.synchronize("openVoyage");

    expect(await device.listQueuedChanges()).toEqual([]);
  });

  it("removes a deleted passenger from the manifest", async () => {
    await fixture.api.deletePassenger(fixture.passengerId);

    await device.synchronize("openVoyage");

    expect((await device.findVoyageDetails(fixture.voyageId)).counts.total).toBe(0);
  });
});

describe("the voyage list", () => {
  it("removes the passengers of a deleted voyage from the device", async () => {
    const device = await fixture.addSyncedDevice();
    await fixture.api.deleteVoyage(fixture.voyageId);

    await device.synchronize();

    await expect(device.getDetails(fixture.passengerId)).rejects.toThrow("is not on this device");
  });

  it("updates the counts of a voyage that is not downloaded", async () => {
    const voyage = await addVoyageOnDays(30, 37);
    const device = await fixture.addSyncedDevice();
    await fixture.api.addPassenger(voyage.id);

    await device.synchronize();

    expect((await device.findVoyageDetails(voyage.id)).counts).toMatchObject({ total: 1, amber: 1 });
  });
});
