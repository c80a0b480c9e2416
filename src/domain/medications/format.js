import { Big } from 'big.js';

/** Formats quantity by the ISMP rules: a leading zero, no trailing zero, grouped thousands. */
export function formatQuantity(quantity) {
  const [integerDigits, fractionDigits] = new Big(quantity).toFixed().split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionDigits ? `${groupedDigits}.${fractionDigits}` : groupedDigits;
}

/** Returns, for example, "50 mcg IV". route is optional; amount must not be null. */
export function formatDose({ amount, unit, route }) {
  const unitText = amount === 1 && unit === 'units' ? 'unit' : unit;
  return [formatQuantity(amount), unitText, route].filter(Boolean).join(' ');
}

export function formatRate({ rate, rateUnit }) {
  return `${formatQuantity(rate)} ${rateUnit}`;
}

/** Returns, for example, "4 → 8 mcg/min". Both units are written when they differ. */
export function formatRateChange(previous, next) {
  const previousText =
    previous.rateUnit === next.rateUnit ? formatQuantity(previous.rate) : formatRate(previous);
  return `${previousText} → ${formatRate(next)}`;
}

/** Joins one amount per unit, for example "3 mg + 40 mcg". */
export function formatAmounts(amounts) {
  return amounts.map(formatDose).join(' + ');
}
