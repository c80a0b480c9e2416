/** Returns a successful Result. */
export function accept(value) {
  return { value };
}

/** Returns a failed Result. `code` selects the user-visible message and `details` fills it. */
export function reject(code, details = {}) {
  return { error: { code, ...details } };
}
