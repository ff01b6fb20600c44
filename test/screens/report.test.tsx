import { randomUUID } from "node:crypto";
import { noop } from "es-toolkit";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { signOut } from "@/commands/sessionCommands";
import { savePassengerPage } from "@/database/savePulledRecords";
import { buildPassenger, buildVoyage } from "@/test/support/builders";
import { addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp } from "@/test/support/screens/createTestApp";
import { pressButton } from "@/test/support/screens/interactions";
import { openPassengerScreen } from "@/test/support/screens/openPassengerScreen";

const VOYAGE = buildVoyage();
const VOYAGE_FILE_NAME = "Pierside-Boarding-report-Norwegian-Fjords-2027-06-03-1200.pdf";

/** The voyage has the passengers Abara and Bauer. */
async function renderReport({ urlSuffix = "", hasMore = false } = {}) {
  const app = await createTestApp();
  const passengers = ["Abara", "Bauer"].map((surname) => buildPassenger({ id: randomUUID(), surname }));
  const records = { passengers, documentChecks: [], signatures: [], auditEntries: [] };
  await app.services.database.write((connection) =>
    savePassengerPage(connection, { voyage: VOYAGE, ...records, nextCursor: VOYAGE.updatedAt, hasMore })
  );
  app.renderRoute(`/voyages/${VOYAGE.id}/report${urlSuffix}`);
  await screen.findByRole("heading", { name: "Report" });
  return { ...app, pdfTools: app.adapters.pdfTools };
}

async function openVoyagePreview() {
  await pressButton("Voyage report");
  return screen.findByTestId("pdf-viewer");
}

function pressShareButton() {
  return act(async () => fireEvent.press(screen.getByRole("button", { name: "Share PDF" })));
}

describe("voyage report", () => {
  it("shares the previewed file", async () => {
    const { pdfTools } = await renderReport();
    await openVoyagePreview();

    await pressShareButton();

    expect(pdfTools.sharePdf).toHaveBeenCalledWith(expect.objectContaining({ fileName: VOYAGE_FILE_NAME }));
  });

  it("shows the page that the viewer reports", async () => {
    await renderReport();

    fireEvent(await openVoyagePreview(), "pageChange", { pageNumber: 2, pageCount: 52 });

    expect(screen.getByText("Page 2 of 52")).toBeVisible();
  });

  it("disables sharing while the PDF is being created", async () => {
    const { pdfTools } = await renderReport();
    pdfTools.createPdf.mockReturnValue(new Promise(noop));

    await pressButton("Voyage report");

    expect(await screen.findByText("Making the PDF")).toBeVisible();
    expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
  });

  it("keeps the previewed file after a database write", async () => {
    const { pdfTools, services } = await renderReport();
    await openVoyagePreview();

    await act(() => addLocalPassenger(services, VOYAGE.id));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(pdfTools.createPdf).toHaveBeenCalledTimes(1);
  });

  it("is not offered for a partly downloaded voyage", async () => {
    await renderReport({ hasMore: true });

    expect(await screen.findByText("Only partly downloaded")).toBeVisible();
    expect(screen.queryByText("Voyage report")).toBeNull();
  });

  it("deletes a file that is finished after sign-out", async () => {
    const { pdfTools, services } = await renderReport();
    const pdfFile = { uri: "file:///late.pdf", fileName: "late.pdf" };
    pdfTools.createPdf.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 30_000, pdfFile)));
    await pressButton("Voyage report");
    await waitFor(() => expect(pdfTools.createPdf).toHaveBeenCalled());

    await act(() => signOut(services));
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(pdfTools.deletePdf).toHaveBeenCalledWith(pdfFile);
  });
});

describe("passenger PDF", () => {
  it("is created for the passenger found in the picker", async () => {
    await renderReport();
    await pressButton("Guest PDF");
    await screen.findByLabelText(/^Abara,/);

    fireEvent.changeText(screen.getByLabelText("Search passengers"), "bau");
    await waitFor(() => expect(screen.queryByLabelText(/^Abara,/)).toBeNull());
    await pressButton(/^Bauer,/);

    expect(await screen.findByLabelText(/^Pierside-Guest-record-Bauer-/)).toBeVisible();
  });

  it("is replaced when another passenger is chosen", async () => {
    await renderReport();
    await pressButton("Guest PDF");
    await pressButton(/^Bauer,/);

    await pressButton(/Change passenger$/);
    await pressButton(/^Abara,/);

    expect(await screen.findByLabelText(/^Pierside-Guest-record-Abara-/)).toBeVisible();
  });

  it("opens from the passenger's menu", async () => {
    await openPassengerScreen({ fields: { surname: "Costa" } });

    await pressButton("More actions");
    await pressButton("Guest PDF");

    expect(await screen.findByLabelText(/^Pierside-Guest-record-Costa-/)).toBeVisible();
  });

  it("falls back to the picker for an unknown passengerId", async () => {
    await renderReport({ urlSuffix: "?passengerId=unknown" });

    expect(await screen.findByText("Choose a passenger")).toBeVisible();
  });
});

describe("failures", () => {
  it("retries after printing fails", async () => {
    const { pdfTools } = await renderReport();
    pdfTools.createPdf.mockRejectedValueOnce(new Error("No space left"));
    await pressButton("Voyage report");

    await pressButton("Try again");

    expect(await screen.findByLabelText(VOYAGE_FILE_NAME)).toBeVisible();
  });

  it("creates a new file after the viewer fails", async () => {
    const { pdfTools } = await renderReport();
    fireEvent(await openVoyagePreview(), "error", new Error("File not found"));

    await pressButton("Try again");

    await screen.findByTestId("pdf-viewer");
    expect(pdfTools.createPdf).toHaveBeenCalledTimes(2);
  });

  it("times out if printing never finishes", async () => {
    const { pdfTools } = await renderReport();
    pdfTools.createPdf.mockReturnValue(new Promise(noop));
    await pressButton("Voyage report");

    await act(() => jest.advanceTimersByTimeAsync(180_000));

    expect(await screen.findByText("The PDF could not be made")).toBeVisible();
  });

  it("deletes a file that is finished after the timeout", async () => {
    const { pdfTools } = await renderReport();
    const pdfFile = { uri: "file:///late.pdf", fileName: "late.pdf" };
    pdfTools.createPdf.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 200_000, pdfFile)));
    await pressButton("Voyage report");

    await act(() => jest.advanceTimersByTimeAsync(200_000));

    expect(pdfTools.deletePdf).toHaveBeenCalledWith(pdfFile);
  });

  it("shows an alert if sharing fails", async () => {
    const { pdfTools, adapters } = await renderReport();
    pdfTools.sharePdf.mockRejectedValue(new Error("No activity"));
    await openVoyagePreview();

    await pressShareButton();

    expect(adapters.dialogs.showMessage).toHaveBeenCalledWith("PDF not shared", expect.any(String));
  });
});
