/** Joins the functions that stop several listeners into one. */
export function stopAll(stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}
