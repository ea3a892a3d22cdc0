import { existsOne } from "domutils";
import { cutText, oneLine } from "../../policy/text.js";
import { finderOf } from "./patterns.js";
import { isContent } from "./regions.js";
import { BOT_CHECK, WALL_SIGNS } from "./wallSigns.js";
import { LOADING } from "./wording.js";

const NOTICE_MAX_CHARS = 1200;
const TERSE_MAX_CHARS = 300;
const TERSE_MAX_LINES = 3;
const HEADLINE_MAX_CHARS = 200;
const SHELL_MAX_CHARS = 200;
const QUOTED_CHARS = 100;

const ASKS_FOR_SCRIPTS =
  finderOf(`(?:enable|requires?|needs?|turn on|without|activer|activez|aktivieren?|activa|habilita) (?:\\S+ )?javascript,
  javascript (?:\\S+ ){0,3}(?:required|disabled|enabled|désactivé|aktivieren|deaktiviert)`);
const ABOUT_THE_SITE = /site|\bpage|seite|sitio|página|try again/i;
// Outages and maintenance are what a status page is watched for.
export const STATUS_PAGE = /(?<!http )\bstatus\b/i;
const APP_ROOT = /^(?:root|app|_+(?:next|nuxt|gatsby)|app-root)$/;

export const lengthOf = (blocks) =>
  blocks.reduce((sum, { text }) => sum + text.length, 0);

export const quoteNotice = (text) =>
  `It reads “${oneLine(cutText(text, QUOTED_CHARS))}”.`;

/** A notice may come inside the site's usual menus and footer. */
export function ownBlocks(page) {
  return page.blocks.filter(({ element }) =>
    isContent(page.regions.get(element)),
  );
}

/**
 * `{error, notice, isOutage}` when this is a stand-in for the page that was asked for.
 * A long page is never one, so an article about errors stays readable.
 */
export function findWall(page) {
  const own = ownBlocks(page);
  if (lengthOf(own) > 2 * NOTICE_MAX_CHARS) return null;
  const blocks = own.filter(
    ({ links, element }) => !links && element.name !== "button",
  );
  if (lengthOf(blocks) > NOTICE_MAX_CHARS) return null;
  const heading = blocks.find(({ element }) => /^h[1-3]$/.test(element.name));
  const lines = blocks.map((block) => block.text);
  const opening =
    heading?.text ?? (/\p{L}/u.test(lines[0] ?? "") ? lines[0] : "");
  const headlines = [opening, page.title].filter(
    (text) => text.length <= HEADLINE_MAX_CHARS,
  );
  const shortLines = lengthOf(own) <= TERSE_MAX_CHARS ? lines : [];
  // Under a heading of its own, a line may be reporting on something else.
  const ownLines =
    own.length > TERSE_MAX_LINES
      ? []
      : shortLines.filter((text) => !heading || ABOUT_THE_SITE.test(text));

  for (const sign of STATUS_PAGE.test(page.title) ? [BOT_CHECK] : WALL_SIGNS) {
    const { error, phrase, headline } = sign;
    const notice =
      headlines.find((text) => phrase.test(text) || headline.test(text)) ??
      (sign === BOT_CHECK ? shortLines : ownLines).find((text) =>
        phrase.test(text),
      );
    if (!notice) continue;
    const isOutage = sign !== BOT_CHECK;
    return { error: `${error} ${quoteNotice(notice)}`, notice, isOutage };
  }
  return null;
}

/** Whether the page is a frame that scripts have yet to fill. */
export function isShell(page) {
  const blocks = ownBlocks(page);
  if (lengthOf(blocks) > SHELL_MAX_CHARS) return false;
  const isWaiting = ({ text }) =>
    LOADING.test(text) || ASKS_FOR_SCRIPTS.test(text);
  const said = blocks.filter(
    (block) => !isWaiting(block) && !block.links && block.element.name !== "h1",
  );
  if (said.length > 0) return false;
  if (blocks.some(isWaiting)) return true;
  if (blocks.some((block) => !block.links)) return false;
  const has = (test) => existsOne(test, page.root.children);
  if (page.blocks.length === 0) return has(({ name }) => name === "script");
  return has(
    ({ name, attribs, children }) =>
      (name === "main" || APP_ROOT.test(attribs.id ?? name)) &&
      children.every(
        (child) =>
          !child.attribs && !(child.type === "text" && child.data.trim()),
      ),
  );
}
