import type { Locator, Page } from '@playwright/test';
import { DEMO_MEMBER_EMAIL } from '@punnet/dev/demo/demoIds';
import type { DeviceSettings, DeviceState } from '@punnet/dev/device/simulatedDevice';
import { DEVICE_SETTINGS_KEY } from '@punnet/dev/phone/browserDevice';
import { createSessionEntry } from '@punnet/dev/phone/browserStorage';
import type { DevServer } from '@punnet/dev/server/devServer';
import { SERVER_TIME_HEADER } from '@punnet/domain/api';
import type { Session } from '@punnet/domain/auth';
import { createSession } from '@punnet/server/auth/sessions';
import { findMemberIdByEmail, getMember } from '@punnet/server/members/members';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';

interface LaunchOptions extends Partial<DeviceSettings> {
  /** The member to sign in: the demo member by default, or null for a guest. */
  email?: string | null;
}

interface StubbedResponse {
  status: number;
  json: object;
}

export const SERVER_ERROR: StubbedResponse = { status: 500, json: {} };

/** The app in Chromium, with the switches of its simulated device. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly server: DevServer,
  ) {}

  /** Starts the app at a deep link, such as `card`. An empty path is a launch from its icon. */
  async launch(
    path = '',
    { email = DEMO_MEMBER_EMAIL, ...settings }: LaunchOptions = {},
  ): Promise<void> {
    const deviceSettings = JSON.stringify({
      clockOffsetMs: this.server.clock.getOffsetMs(),
      ...settings,
    });

    // Any page of the origin gives access to its storage.
    await this.page.goto('/control/clock');
    await this.page.evaluate(([key, value]) => sessionStorage.setItem(key, value), [
      DEVICE_SETTINGS_KEY,
      deviceSettings,
    ] as const);
    if (email) {
      const entry = createSessionEntry(await this.createSession(email));
      await this.page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
    }
    await this.openLink(path);
  }

  /** Restarts the app at a deep link, keeping what the phone has stored. */
  async openLink(path: string): Promise<void> {
    await this.page.goto(`/app/${path}`);
  }

  async setDevice(state: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(update => window.simulatedDevice.setState(update), state);
  }

  getDevice(): Promise<DeviceState> {
    return this.page.evaluate(() => window.simulatedDevice.getState());
  }

  /** Moves the clocks of the server and the phone, with the app left open. */
  async advanceClock(milliseconds: number): Promise<void> {
    await this.server.advanceClock(milliseconds);
    await this.setDevice({ clockOffsetMs: this.server.clock.getOffsetMs() });
  }

  async moveClockTo(timestamp: string): Promise<void> {
    await this.advanceClock(Date.parse(timestamp) - this.server.clock.now().getTime());
  }

  /** Answers the app's requests to `path` in place of the server. */
  async stubResponse(path: string, response: StubbedResponse): Promise<void> {
    await this.page.route(`**/api${path}`, route => {
      const headers = { [SERVER_TIME_HEADER]: String(this.server.clock.now().getTime()) };
      return route.fulfill({ ...response, headers });
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Text on the current screen. Screens under it stay in the page, hidden from screen readers. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  async tap(buttonName: string | RegExp): Promise<void> {
    await this.getButton(buttonName).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async fill(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label }).fill(text);
  }

  getQrCode(): Locator {
    return this.page.getByRole('img', { name: 'QR code' });
  }

  /** Decodes a screenshot of the whole screen, with another library than the one that drew it. */
  async readQrCode(): Promise<string | undefined> {
    await this.getQrCode().waitFor();
    const screenshot = sharp(await this.page.screenshot());
    const { data, info } = await screenshot
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return decodeQrCode(new Uint8ClampedArray(data), info.width, info.height, {
      inversionAttempts: 'dontInvert',
    })?.data;
  }

  private async createSession(email: string): Promise<Session> {
    const { db, clock } = this.server.context;
    const memberId = await findMemberIdByEmail(db, email);
    if (!memberId) {
      throw new Error(`No member has the address ${email}`);
    }
    return {
      token: await createSession(db, memberId, clock.now()),
      member: await getMember(db, memberId),
    };
  }
}
