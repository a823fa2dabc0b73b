import type { Page } from 'playwright-core';

import type { SampleUser } from '@/dev/sampleData/user';

/** Saves the current screen as `<scene name>-<name>`. */
type CaptureScreen = (name: string) => Promise<void>;

/** One launch of the app, which visits and captures one or more screens. */
export interface Scene {
  name: string;
  user: SampleUser;
  runSteps(page: Page, captureScreen: CaptureScreen): Promise<void>;
}

/** Presses the first visible button whose accessibility label contains or matches `name`. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

export async function pressRadio(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name }).first().click();
}

export async function openTab(page: Page, name: 'Revise' | 'Tools' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function openTool(page: Page, title: string): Promise<void> {
  await openTab(page, 'Tools');
  await pressButton(page, title);
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function scrollDown(page: Page, distancePx: number): Promise<void> {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distancePx);
}
