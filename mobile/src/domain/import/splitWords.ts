/** Returns the lower-case words of `text`, splitting camelCase and spelling umlauts as ae, oe and ue. */
export function splitWords(text: string): string[] {
  const spelledText = text
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/ä/g, 'ae')
    .replace(/ö/g, 'oe')
    .replace(/ü/g, 'ue');
  return spelledText.match(/[a-z]+|\d+|[%±+δ∆ø]/g) ?? [];
}
