// At up to 4 UTF-8 bytes each, the whole name stays below the 255-byte limit of file systems.
const MAX_PREFIX_CHARACTERS = 50;

function sanitizePrefix(prefix: string): string {
  const safeText = prefix
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N}_]+/gu, '-');
  return Array.from(safeText)
    .slice(0, MAX_PREFIX_CHARACTERS)
    .join('')
    .replace(/^-|-$/g, '');
}

/**
 * Returns `{prefix}-{suffix}.pdf` with `prefix` sanitized, and with `-2`, `-3`
 * and so on appended while `existingNames` contains the name.
 */
export function createPdfFileName(
  prefix: string,
  suffix: string,
  existingNames: (string | null)[],
): string {
  const stem = [sanitizePrefix(prefix), suffix].filter(Boolean).join('-');
  let fileName = `${stem}.pdf`;
  for (let number = 2; existingNames.includes(fileName); number += 1) {
    fileName = `${stem}-${number}.pdf`;
  }
  return fileName;
}
