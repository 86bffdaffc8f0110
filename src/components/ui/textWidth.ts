function getCharacterWidthEm(character: string): number {
  if (/[\s.,'’]/.test(character)) return 0.33;
  return /[A-Z]/.test(character) ? 0.75 : 0.62;
}

/** Estimates the width of `text` in Work Sans SemiBold, rounding up, without a layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widths = Array.from(text, getCharacterWidthEm);
  return fontSize * widths.reduce((sum, width) => sum + width, 0);
}
