/** Splits "1840 Harbor Rd, Suite 2, Lakeview, MI 48850" before its last two parts, or a multi-line address after its first line. */
export function splitAddress(address: string): {
  street: string;
  locality: string;
} {
  const text = address.trim();
  const [, street = text, locality = ''] =
    /^(.+?)\s*\n\s*([^]+)$/.exec(text) ??
    /^(.+),\s*([^,]+,[^,]+)$/.exec(text) ??
    [];
  return {street, locality};
}
