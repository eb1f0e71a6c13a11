import {expect, type Page} from '@playwright/test';
import type {LoginRequest} from '@/shared/api/types';
import {decodeDataUri} from '../../dev/fakes/dataUri';
import type {PreviewSettings} from '../../dev/preview/controls';

/** Vite's development server bundles the dependencies during the first page load. */
const LAUNCH_TIMEOUT_MS = 60_000;

/** Drives the simulated phone. `Screens` drives the app on it. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** Starts the app. Called again, it acts as process death and a new start. */
  async launch() {
    await this.page.goto('/');
    await this.page.waitForFunction(() => window.preview, undefined, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }

  /** Fills in and submits the open sign-in form, whatever the result. */
  async submitCredentials(credentials: LoginRequest) {
    const getField = (name: string) =>
      this.page.getByLabel(name, {exact: true});
    await getField('Organization code').fill(credentials.organization_code);
    await getField('Username').fill(credentials.username);
    await getField('Password').fill(credentials.password);
    await this.page.getByRole('button', {name: 'Sign in'}).click();
  }

  /** Launches the app, signs in and waits for the tabs. */
  async signIn({credentials}: {credentials: LoginRequest}) {
    await this.launch();
    await this.submitCredentials(credentials);
    await expect(this.getTab('Manifest')).toBeVisible();
  }

  getTab(name: 'Manifest' | 'Packing Orders' | 'Receipts' | 'Settings') {
    return this.page.getByRole('tab', {name});
  }

  /** `serverUrl` takes effect at the next `launch`. */
  updateSettings(changes: Partial<PreviewSettings>) {
    return this.page.evaluate(
      value => window.preview.updateSettings(value),
      changes,
    );
  }

  /** Keeps `code` in front of the camera until the next call. Null takes it away. */
  setVisibleLabel(code: string | null) {
    return this.page.evaluate(
      value => window.preview.setVisibleLabel(value),
      code,
    );
  }

  /** Waits for a viewfinder, and passes `code` in front of it once. */
  async scanLabel(code: string) {
    await this.page.waitForFunction(
      () => window.preview.getState().isBarcodeCameraMounted,
    );
    await this.setVisibleLabel(code);
    await this.setVisibleLabel(null);
  }

  enterForeground() {
    return this.page.evaluate(() => window.preview.enterForeground());
  }

  getExternalAppCalls() {
    return this.page.evaluate(() => window.preview.getState().externalAppCalls);
  }

  getHapticPatterns() {
    return this.page.evaluate(() => window.preview.getHapticPatterns());
  }

  /** `path` is relative to the app's file storage. */
  async readFile(path: string) {
    return decodeDataUri(
      await this.page.evaluate(value => window.preview.getFileUri(value), path),
    );
  }
}
