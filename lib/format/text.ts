/** Joins the truthy `parts` with a middle dot, which never starts a line. */
export function joinParts(
  parts: readonly (string | number | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join('\u00a0· ');
}
