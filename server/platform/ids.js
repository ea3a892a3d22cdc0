// Time-ordered ids land at the end of an index, which keeps inserts cheap.
export { uuidv7 as newId } from "uuidv7";
