/** Formats 3.2 as "+3.2" and -4 as "−4", with a true minus sign. Zero has no sign. */
export function formatSignedNumber(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return value > 0 ? `+${magnitude}` : `−${magnitude}`;
}
