/** Returns the entries of `values` that differ from `original`, so that an edit names only those. */
export function pickChanges<Values extends object>(
  values: Values,
  original: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([key, value]) => value !== original[key as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
