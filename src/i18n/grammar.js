import { formatQuantity } from '../domain/medications/format';

/** Returns "1 event" or "1,500 events". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatQuantity(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "×3". */
export function formatRepeatCount(count) {
  return `×${count}`;
}

/** Returns "A", "A and B" or "A, B and C". */
export function formatList(items) {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins `parts` like joinDetails, with no-break spaces inside each part. */
export function joinUnbreakable(...parts) {
  return joinDetails(...parts.map((part) => part && part.replaceAll(' ', '\u00a0')));
}
