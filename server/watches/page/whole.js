import { feedLinksOf } from "../feeds/links.js";
import { readPage } from "./document.js";
import { findCollapse } from "./walls.js";

/** Like readPage, for a kind that needs all of the text and keeps an `extent` in its state. */
export function readWholePage(response, baseline) {
  const result = readPage(response);
  const { page, shell, unreadable } = result;
  const [feed] = shell ? feedLinksOf(shell) : [];
  if (feed)
    return {
      unreadable: {
        error: `${unreadable.error} You can follow its feed instead: ${feed}`,
      },
    };
  const collapse = page && findCollapse(page, baseline?.state.extent);
  return collapse ? { unreadable: collapse, notice: page.text } : result;
}
