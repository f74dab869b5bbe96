/**
 * Returns the `values` whose field the keeper edited. An edit form saves only these, so that no
 * untouched value is rounded through its display unit or overwrites another phone's change.
 */
export function pickChangedFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([field]) => dirtyFields[field as keyof Values]
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
