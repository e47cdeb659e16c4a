/** Joins the parts that have text. */
export function joinLabels(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
