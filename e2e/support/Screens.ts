import {expect, type Page} from '@playwright/test';
import type {PlannedStop} from '../../dev/seed/plan';

// prettier-ignore
const SIGNATURE_POINTS = ([
  [40, 290], [62, 215], [92, 190], [72, 262], [60, 300], [104, 238], [122, 240], [116, 290],
  [152, 244], [160, 286], [196, 206], [194, 290], [232, 250], [248, 276], [300, 250],
] as const).map(([x, y]) => ({x, y}));

/** Locators and actions that the specs share. */
export class Screens {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Screens below the top of the stack stay mounted, so their text is excluded. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getField(name: string) {
    return this.page.getByRole('textbox', {name});
  }

  getCodeField() {
    return this.getField('Type code');
  }

  getStopRows() {
    return this.getButton(/\d+ · /);
  }

  getStopRow({name}: PlannedStop) {
    return this.getButton(new RegExp(`\\d+ · ${name}`));
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  /** Presses `name`, and then the button of the same name in the sheet that opens. */
  async pressAndConfirm(name: string) {
    await this.pressButtons(name);
    await this.page.getByRole('dialog').getByRole('button', {name}).click();
  }

  selectOption(name: string) {
    return this.page.getByRole('radio', {name: new RegExp(`^${name}`)}).click();
  }

  openStep(name: string) {
    return this.page.getByRole('tab', {name, exact: true}).click();
  }

  expectStep(name: string) {
    return expect(
      this.page.getByRole('tab', {name, exact: true, selected: true}),
    ).toBeVisible();
  }

  async typeCodes(...codes: string[]) {
    for (const code of codes) {
      await this.getCodeField().fill(code);
      await this.getCodeField().press('Enter');
    }
  }

  async startRun() {
    await this.pressButtons('Start run');
    await expect(this.getButton('End run')).toBeVisible();
  }

  async endRun() {
    await this.pressAndConfirm('End run');
    await expect(this.getButton('Resume run')).toBeVisible();
  }

  /** Opens `stop` from Work Order and arrives, which leads to Scan. */
  async arriveAt(stop: PlannedStop) {
    await this.getStopRow(stop).click();
    await this.expectStep('Arrive');
    await this.pressButtons('Arrive');
    await this.expectStep('Scan');
  }

  /** Continues from Scan to Outcome at a stop whose one piece is not scanned. */
  skipToOutcome() {
    return this.pressButtons(
      'Continue with 1 missing',
      'Continue without paperwork',
    );
  }

  /** Continues from Paperwork with the preselected outcome, Completed, and confirms it. */
  completeStop() {
    return this.pressButtons('Continue', 'Continue', 'Confirm');
  }

  async refuseStop(reason: string) {
    await this.pressButtons("Can't complete this stop");
    await this.selectOption(reason);
    await this.pressButtons('Mark refused', 'Confirm');
  }

  async scanDocument() {
    await this.pressButtons(/^Scan document/);
    await expect(this.getButton('Convert to PDF')).toBeVisible();
  }

  async drawSignature(signerName: string) {
    await this.getField('Signer name').fill(signerName);
    const pad = this.page.getByLabel('Signature pad');
    const {mouse} = this.page;
    await pad.hover({position: SIGNATURE_POINTS[0]});
    const origin = (await pad.boundingBox()) ?? {x: 0, y: 0};
    await mouse.down();
    for (const {x, y} of SIGNATURE_POINTS) {
      await mouse.move(origin.x + x, origin.y + y);
    }
    await mouse.up();
  }
}
