import { expect, type Locator, type Page } from "@playwright/test";
import type { Simulation } from "@/dev/simulation";
import type { LoginRequest } from "@/domain/schemas/api";

declare const setSimulation: (simulation: Partial<Simulation>) => void;

type Name = string | RegExp;

/**
 * One installation of the app in its own browser context. Its locators match only what is visible,
 * because the screens lower in the navigation stack stay in the document. A string must match exactly.
 */
export class Device {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  getByRole(role: Parameters<Page["getByRole"]>[0], name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getButton(name: Name): Locator {
    return this.getByRole("button", name);
  }

  getField(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Presses the topmost button with `name`, which is the one in a sheet or dialog if one is open. */
  pressButton(name: Name): Promise<void> {
    return this.getButton(name).last().click();
  }

  async setSimulation(simulation: Partial<Simulation>): Promise<void> {
    await this.page.evaluate((update) => setSimulation(update), simulation);
  }

  async submitSignIn({ email, password }: LoginRequest): Promise<void> {
    await this.getField("E-mail").fill(email);
    await this.getField("Password").fill(password);
    await this.pressButton("Sign in");
  }

  async waitUntilSynced(): Promise<void> {
    await expect(this.getButton(/^Sync details: Synced/)).toBeVisible({ timeout: 60_000 });
  }

  /** Relaunches the app on its first screen, keeping its storage. */
  async restartApp(): Promise<void> {
    await this.page.goto(new URL("/", this.page.url()).href);
  }

  openTab(name: string): Promise<void> {
    return this.getByRole("tab", name).click();
  }

  /** Presses the voyage or passenger row whose accessible name contains `text`. */
  openRow(text: string): Promise<void> {
    return this.page.getByRole("button", { name: text }).filter({ visible: true }).click();
  }
}
