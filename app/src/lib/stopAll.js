/** Joins several clean-up functions into one. */
export default function stopAll(stops) {
  return () => stops.forEach((stop) => stop());
}
