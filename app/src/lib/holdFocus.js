/** A phone's screen reader is kept in a sheet by `aria-modal` alone. */
export default function holdFocus() {}
