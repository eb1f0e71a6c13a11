/** Joins the non-empty parts of a detail line: "Stop 3 · 9:26 AM". */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
