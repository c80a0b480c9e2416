import { accept, reject } from './result';

/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(text) {
  return [...text].length;
}

/** Trims `text` and replaces each run of white space, line breaks included, with one space. */
export function normalizeText(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns `text` without case and diacritics, for comparison and search. */
export function foldText(text) {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a Result with the normalized text, or with null when `text` is blank. */
export function parseOptionalText(text, { field, maxLength }) {
  const value = normalizeText(text);
  const length = countCharacters(value);
  if (length > maxLength) return reject('textTooLong', { field, maxLength, length });
  return accept(value || null);
}

/** Returns a Result with the normalized text. `field` names the input in the error message. */
export function parseRequiredText(text, { field, maxLength }) {
  const result = parseOptionalText(text, { field, maxLength });
  return result.value === null ? reject('textBlank', { field }) : result;
}
