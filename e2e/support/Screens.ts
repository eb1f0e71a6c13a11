import {expect, type Page} from '@playwright/test';
import type {PlannedStop} from '../../dev/seed/plan';

// prettier-ignore
const SIGNATURE_POINTS = ([
  [40, 290], [62, 215], [92, 190], [72, 262], [60, 300], [104, 238], [122, 240], [116, 290],
  [152, 244], [160, 286], [196, 206], [194, 290], [232, 250], [248, 276], [300, 250],
] as const).map(([x, y]) => ({x, y}));

/** Drives the screens on which a stop or packing order is worked. */
export class Screens {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Screens below the top of the stack stay mounted, so their text is excluded. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getCodeField() {
    return this.page.getByRole('textbox', {name: 'Type code'});
  }

  getStopRow({name}: PlannedStop) {
    return this.getButton(new RegExp(`\\d+ · ${name}`));
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.getButton(name).click();
    }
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

  /** Opens `stop` from Work Order and arrives, which leads to Scan. */
  async arriveAt(stop: PlannedStop) {
    await this.getStopRow(stop).click();
    await this.expectStep('Arrive');
    await this.pressButtons('Arrive');
    await this.expectStep('Scan');
  }

  async scanDocument() {
    await this.pressButtons(/^Scan document/);
    await expect(this.getButton('Convert to PDF')).toBeVisible();
  }

  async drawSignature(signerName: string) {
    await this.page
      .getByRole('textbox', {name: 'Signer name'})
      .fill(signerName);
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
