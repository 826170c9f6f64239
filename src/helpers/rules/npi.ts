export const npiCheckProblem = "That NPI's check digit is wrong. Look for a mistyped digit.";

/** The Luhn check over the ten digits, behind the health industry's prefix 80840. */
export function hasValidCheckDigit(npi: string): boolean {
  const sum = [...`80840${npi}`].reverse().reduce((total, digit, position) => {
    const value = Number(digit) * (position % 2 === 1 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return /^\d{10}$/.test(npi) && sum % 10 === 0;
}
