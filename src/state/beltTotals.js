/** Returns the belt totals of the record store's `state`. */
export function selectBeltTotals(state) {
  return state.beltTotals;
}
