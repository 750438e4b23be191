/** Appends the EAN-13 check digit to 12 digits. */
export function appendCheckDigit(digits: string): string {
  const weightedSum = Array.from(digits, Number).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

/** Groups the digits as under an EAN-13 barcode: `2 900417 368252`. */
export function formatCardNumber(cardNumber: string): string {
  return `${cardNumber.slice(0, 1)} ${cardNumber.slice(1, 7)} ${cardNumber.slice(7)}`;
}
