/** A phone does this by itself. */
export default function toggleOnSpace() {}
