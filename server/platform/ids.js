import { randomInt } from "node:crypto";
import { V7Generator } from "uuidv7";

// Node draws these from a pool, which is far cheaper than the library's default.
const generator = new V7Generator({ nextUint32: () => randomInt(2 ** 32) });

/** Time-ordered ids land at the end of an index, which keeps inserts cheap. */
export const newId = () => generator.generate().toString();
