import { type Href, router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import type { TestApp } from "@/test/support/screens/createTestApp";

/** Opens `path` from the voyage list, so that the screen has one to go back to. */
export async function openPath(app: TestApp, path: Href): Promise<void> {
  app.renderRoute("/");
  await screen.findByRole("heading", { name: "Voyages" });
  await act(async () => router.navigate(path));
}

export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function pressButton(name: string | RegExp, role = "button"): Promise<void> {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}
