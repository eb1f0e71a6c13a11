import type {TFunction} from 'i18next';
import {createFormatter} from '@/shared/format/createFormatter';
import {getLanguage, i18n} from '@/shared/i18n';
import type {Device} from '@/shared/platform';
import {loadFonts, type FontSource, type PrintFonts} from './fonts';
import type {Size} from './geometry';
import {getPaperSize} from './paperSize';

export interface PrintPlatform {
  device: Device;
  pdf: FontSource;
}

/** The fonts, paper, language and time format that one PDF is printed with. */
export interface PrintContext {
  fonts: PrintFonts;
  paperSize: Size;
  t: TFunction<['pdf', 'paperwork']>;
  formatTimestamp(timestamp: string): string;
}

export async function loadPrintContext({
  device,
  pdf,
}: PrintPlatform): Promise<PrintContext> {
  const language = getLanguage();
  return {
    fonts: await loadFonts(pdf),
    paperSize: getPaperSize(device.getCountryCode()),
    t: i18n.getFixedT(language, ['pdf', 'paperwork']),
    formatTimestamp: createFormatter(language, device).formatTimestamp,
  };
}
