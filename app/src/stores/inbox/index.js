export { withEdits } from "./cardList";
export * from "./editing";
export * from "./loading";
export { restoreInbox, shownListName, useInbox } from "./state";
