import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Role, TestStore } from '../testStore';
import { trackRequests } from './requestTracker';
import { getSessionItems, replaceLocalStorage } from './signIn';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const ALL_API_URLS = /\/api\//;

interface OpenOptions {
  /** Defaults to the owner; null opens the app signed out. */
  role?: Role | null;
  store?: TestStore;
}

/** Operates the browser preview. */
export class AppDriver {
  private readonly requests;

  constructor(
    private readonly page: Page,
    private readonly store: TestStore,
  ) {
    this.requests = trackRequests(page);
  }

  /** Launches the app at `route` with an empty cache, and waits until it is idle. */
  async open(route: string, { role = 'owner', store = this.store }: OpenOptions = {}) {
    const sessionItems = role ? await getSessionItems(this.page, store, role) : [];
    await replaceLocalStorage(this.page, sessionItems);
    await this.page.goto(route);
    await expect(this.page.locator('#root')).not.toBeEmpty();
    await this.waitUntilIdle();
  }

  waitUntilIdle() {
    return this.requests.waitUntilIdle();
  }

  /** Matching requests get no response. */
  async stallRequests(urlPattern = ALL_API_URLS) {
    await this.page.route(urlPattern, (route) => this.requests.ignoreRequest(route.request()));
  }

  /** Matching requests get a 500 response. */
  async failRequests(urlPattern = ALL_API_URLS) {
    const json = { code: 'internal_error', message: 'Simulated server error' };
    await this.page.route(urlPattern, (route) => route.fulfill({ status: 500, json }));
  }

  restoreRequests() {
    return this.page.unrouteAll();
  }

  /** `open` needs the network, so call this afterwards. */
  setOffline(isOffline = true) {
    return this.page.context().setOffline(isOffline);
  }

  /** Writes screenshots/NAME.{light,dark}.png. A larger `height` shows all of a long screen. */
  async capture(name: string, { height }: { height?: number } = {}) {
    const viewport = this.page.viewportSize()!;
    const baseName = [name, process.env.SCREENSHOT_WIDTH].filter(Boolean).join('.');
    // A phone has no hover state.
    await this.page.mouse.move(-1, -1);
    if (height) await this.page.setViewportSize({ ...viewport, height });
    await this.runInBothColorSchemes(async (colorScheme) => {
      const filePath = path.join(SCREENSHOT_DIRECTORY, `${baseName}.${colorScheme}.png`);
      await this.page.screenshot({ path: filePath });
    });
    if (height) await this.page.setViewportSize(viewport);
  }

  /** Captures NAME-loading, NAME-error, NAME and NAME-offline, and leaves `route` open. */
  async captureStates(name: string, route: string, urlPattern = ALL_API_URLS) {
    await this.stallRequests(urlPattern);
    await this.open(route);
    await this.capture(`${name}-loading`);

    await this.failRequests(urlPattern);
    await this.open(route);
    await this.capture(`${name}-error`);

    await this.restoreRequests();
    await this.open(route);
    await this.capture(name);

    await this.setOffline();
    await this.capture(`${name}-offline`);
    await this.setOffline(false);
  }

  /** Fails on any WCAG 2.2 A or AA violation that axe finds, in either colour scheme. */
  async checkAccessibility() {
    await this.runInBothColorSchemes(async (colorScheme) => {
      const { violations } = await new AxeBuilder({ page: this.page })
        .include('body')
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        // The first rule concerns keyboard scrolling in a browser; the second reads icon glyphs as text.
        .disableRules(['scrollable-region-focusable', 'label-content-name-mismatch'])
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
      );
      expect.soft(findings, `axe violations with colorScheme=${colorScheme}`).toEqual([]);
    });
  }

  private async runInBothColorSchemes(action: (colorScheme: string) => Promise<void>) {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.waitUntilIdle();
      await action(colorScheme);
    }
  }
}
