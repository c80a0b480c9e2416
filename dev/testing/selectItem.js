/** Returns the item that the arbitrary natural number `selector` selects, if there is any. */
export function selectItem(items, selector) {
  return items[selector % items.length];
}
