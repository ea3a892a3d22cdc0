/** A phone app has no tab to reload or close. */
export default function askBeforeUnload() {}
