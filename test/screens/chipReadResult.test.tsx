import { createHash } from "node:crypto";
import { QueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { extractFaceImage } from "@/chip/files/dg2";
import { editPassenger } from "@/commands/passengerCommands";
import { sql } from "@/database/kysely";
import { buildDg2 } from "@/dev/chip/buildDataGroups";
import { getUndisplayablePortrait, selectPortrait } from "@/dev/chip/portraits/selectPortrait";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { buildMrzFields } from "@/test/support/buildScannedPassport";
import { pressButton } from "@/test/support/screens/interactions";
import { buildChipData, openChipRead } from "@/test/support/screens/openChipRead";

const PHOTO_BYTES = selectPortrait(buildMrzLines(buildMrzFields()));
const PHOTO_HASH = createHash("sha256").update(PHOTO_BYTES).digest("hex");
const DATA_WITH_PHOTO = buildChipData({ faceImage: extractFaceImage(buildDg2(PHOTO_BYTES)) });
const UNIDENTIFIED_RECORD = { surname: "Berg", docNumber: null, birthDate: null };

describe("chip read result", () => {
  it.each([
    [{}, "valid", "Verified", "match", []],
    [{}, "unsupported", "Verified", "match", []],
    [{ surname: "Berg" }, "valid", "Verified", "match", ["surname"]],
    [{ birthDate: "1988-05-14" }, "valid", "Mismatch", "mismatch", ["birthDate"]],
    [{}, "invalid", "Mismatch", "mismatch", ["chipSignature"]],
    [UNIDENTIFIED_RECORD, "invalid", "Mismatch", "mismatch", ["surname", "chipSignature"]],
  ] as const)(
    "saves one check for the record %j with %s integrity",
    async (record, integrityStatus, name, result, mismatchFields) => {
      const { getDetails } = await openChipRead({ record, results: [buildChipData({ integrityStatus })] });

      await screen.findByRole("heading", { name });

      expect((await getDetails()).documentChecks).toMatchObject([{ method: "nfc", result, mismatchFields }]);
    }
  );

  it("saves nothing for an unconfirmed identity", async () => {
    const { getDetails } = await openChipRead({ record: UNIDENTIFIED_RECORD, results: [buildChipData()] });

    await screen.findByText("Not confirmed");

    expect((await getDetails()).documentChecks).toEqual([]);
  });

  it("compares with a record that changed during the read", async () => {
    const { finishRead, getDetails, services } = await openChipRead();
    await act(async () =>
      editPassenger(services, await getDetails(), { docNumber: "ZZ9", birthDate: "1990-01-01" })
    );

    await finishRead(buildChipData());

    expect(
      await screen.findByText("Date of birth and passport number differ. Ask a supervisor.")
    ).toBeOnTheScreen();
  });

  it.each([
    ["valid", "The issuing authority is not checked"],
    ["invalid", "Data fails the chip’s signature"],
    ["unsupported", "The chip’s signature is not checked"],
  ] as const)("explains %s integrity", async (integrityStatus, expectedText) => {
    await openChipRead({ results: [buildChipData({ integrityStatus })] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ["success", buildChipData()],
    ["error", buildChipData({ integrityStatus: "invalid" })],
    ["warning", { outcome: "timeout" }],
  ] as const)("plays the %s haptic", async (expectedFeedback, result) => {
    const { adapters } = await openChipRead({ results: [result] });

    await waitFor(() =>
      expect(jest.mocked(adapters.haptics.playFeedback).mock.calls).toEqual([[expectedFeedback]])
    );
  });

  it("fills a missing placeOfBirth", async () => {
    const { getDetails } = await openChipRead({
      record: { placeOfBirth: null },
      results: [buildChipData({ placeOfBirth: "LUND" })],
    });

    await screen.findByText("Copied to the record: Place of birth");

    expect((await getDetails()).passenger.placeOfBirth).toBe("LUND");
  });

  it("warns when the chip's docExpiry turns the status red", async () => {
    await openChipRead({
      results: [buildChipData({ fields: buildMrzFields({ docExpiry: "2027-06-01" }) })],
    });

    expect(
      await screen.findByText("Not clear to board. Document expires before voyage end.")
    ).toBeOnTheScreen();
  });

  it("shows the saved record before the live query is refetched", async () => {
    const { finishRead } = await openChipRead();
    const invalidateQueries = jest.spyOn(QueryClient.prototype, "invalidateQueries").mockResolvedValue();

    await finishRead(buildChipData());
    await screen.findByText("Verified");
    invalidateQueries.mockRestore();

    expect(screen.getByRole("button", { name: "Continue to signature" })).toBeOnTheScreen();
  });

  it("offers the passport's name after a match", async () => {
    await openChipRead({ record: { surname: "Berg" }, results: [buildChipData()] });

    expect(await screen.findByRole("button", { name: "Use passport name" })).toBeOnTheScreen();
  });

  it.each([
    [false, "Continue to signature"],
    [true, "Done"],
  ])("offers the next step when signed is %s", async (signed, name) => {
    await openChipRead({ steps: { signed }, results: [buildChipData()] });
    await screen.findByText("Verified");
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  it("continues to the signature route", async () => {
    const { passenger } = await openChipRead({ results: [buildChipData()] });

    await pressButton("Continue to signature");

    expect(screen).toHavePathname(`/voyages/${passenger.voyageId}/passengers/${passenger.id}/signature`);
  });
});

describe("chip read that cannot be saved", () => {
  async function readWithFullDisk() {
    const app = await openChipRead();
    app.adapters.databaseFile.failingSqlPattern = /^insert/i;
    await app.finishRead(buildChipData());
    await screen.findByText("Chip read, but not saved");
    return app;
  }

  it("does not show Verified", async () => {
    await readWithFullDisk();

    expect(screen.queryByText("Verified")).not.toBeOnTheScreen();
  });

  it("is saved later without a second read", async () => {
    const { adapters, getDetails, nfcReader } = await readWithFullDisk();
    adapters.databaseFile.failingSqlPattern = null;

    await pressButton("Save again");
    await screen.findByText("Verified");

    expect((await getDetails()).documentChecks).toHaveLength(1);
    expect(nfcReader.reads).toHaveLength(1);
  });
});

describe("chip photo", () => {
  const findPhoto = () => screen.findByRole("button", { name: "Enlarge the chip photo" });

  function findPhotoEncodings(text: string) {
    const prefix = Buffer.from(PHOTO_BYTES.subarray(0, 30));
    const indexedObject = JSON.stringify({ ...[...prefix] }).slice(0, -1);
    return [
      "data:image",
      prefix.toString("base64"),
      prefix.toString("hex"),
      prefix.join(","),
      indexedObject,
    ].filter((encoding) => text.replaceAll("\\", "").includes(encoding));
  }

  it("is uncached in both sizes", async () => {
    await openChipRead({ results: [DATA_WITH_PHOTO] });

    fireEvent.press(await findPhoto());

    const expectedProps = { cachePolicy: "none", source: { uri: expect.stringMatching(/^data:image/) } };
    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props)).toMatchObject([
      expectedProps,
      expectedProps,
    ]);
  });

  it("is guarded against screen capture", async () => {
    await openChipRead({ results: [buildChipData()] });

    expect(await screen.findByTestId("screen-capture-guard")).toBeOnTheScreen();
  });

  it("reaches the database only as its hash", async () => {
    const { services } = await openChipRead({ results: [DATA_WITH_PHOTO] });
    await findPhoto();

    const databaseText = await services.database.read(async (connection) => {
      const tables = await sql<{ name: string }>`select name from sqlite_master where type = 'table'`.execute(
        connection
      );
      const queries = tables.rows.map(({ name }) =>
        sql`select * from ${sql.table(name)}`.execute(connection)
      );
      return JSON.stringify(await Promise.all(queries));
    });

    expect(databaseText).toContain(PHOTO_HASH);
    expect(findPhotoEncodings(databaseText)).toEqual([]);
  });

  it("reaches a request only as its hash", async () => {
    const { adapters } = await openChipRead({ results: [DATA_WITH_PHOTO] });
    await findPhoto();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    const requestText = JSON.stringify(jest.mocked(adapters.http.sendRequest).mock.calls);
    expect(requestText).toContain(PHOTO_HASH);
    expect(findPhotoEncodings(requestText)).toEqual([]);
  });

  it.each([
    ["No chip photo", null],
    ["Photo can’t be displayed", { format: "jpeg2000", bytes: getUndisplayablePortrait() }],
  ] as const)("is replaced by %j", async (expectedText, faceImage) => {
    await openChipRead({ results: [buildChipData({ faceImage })] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText("Check that the printed photo shows this passenger.")).toBeOnTheScreen();
  });
});
