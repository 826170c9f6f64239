/** "1,234.5", to at most three decimals. The first use of `Intl` would hold up the first screen. */
export function groupDigits(value: number): string {
  return String(Number(value.toFixed(3))).replace(/\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}
