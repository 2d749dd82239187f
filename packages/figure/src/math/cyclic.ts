/** Element of a closed loop. `index` may be negative, down to `-items.length`, or past the end. */
export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  return items[(index + items.length) % items.length];
}
