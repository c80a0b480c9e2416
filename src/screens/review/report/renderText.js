import escapeHtml from 'escape-html';

/** Returns an element with `text` escaped. All text enters the report through this function. */
export function renderText(tagName, text) {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}
