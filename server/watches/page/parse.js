import { DomHandler } from "domhandler";
import { Parser } from "htmlparser2";

const MAX_DEPTH = 512;
const MAX_UNCLOSED = 10_000;

class TooDeep extends Error {}

/**
 * htmlparser2's work per tag grows with the depth. Sloppy pages get deep by
 * never closing a tag, so at the cap the inner half is closed for them.
 */
class DepthCappedParser extends Parser {
  unclosed = 0;

  onopentagname(start, end) {
    if (this.stack.length >= MAX_DEPTH) {
      for (const name of this.stack.splice(0, MAX_DEPTH / 2)) {
        this.cbs.onclosetag(name, true);
        if (++this.unclosed > MAX_UNCLOSED) throw new TooDeep();
      }
    }
    super.onopentagname(start, end);
  }
}

/** A domhandler tree at most MAX_DEPTH deep, or null for absurd nesting. */
export function parseHtml(html, options) {
  const handler = new DomHandler();
  try {
    new DepthCappedParser(handler, options).end(html);
  } catch (error) {
    if (error instanceof TooDeep) return null;
    throw error;
  }
  return handler.root;
}
