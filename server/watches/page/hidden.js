const NEVER_SHOWN = new Set(
  `script style template noscript noframes noembed title iframe object canvas
  audio video datalist desc defs symbol metadata rp annotation`.split(/\s+/),
);
// Pages hide these only until their scripts have loaded.
const ALWAYS_SHOWN = new Set(["html", "body", "main"]);
const STREAMED_BY_REACT = /^S:[\da-f]+$/;

const HIDING_STYLE =
  /(?:^|[;\s])(?:display\s*:\s*none|visibility\s*:\s*hidden|(?:left|top)\s*:\s*-(?:999+|10000+)(?:px|em))/i;
const HIDING_CLASS = /(?:^|\s)(?:(?:is-|u-)?hidden|(?:ng-)?hide|d-none)(?!\S)/;
const SHOWN_ON_WIDE_SCREENS =
  /(?:sm|md|lg|xl)[:-](?:block|flex|grid|inline|table|contents)/;
const FOLDED_PANEL = /accordion|collaps|tab-?(?:pane|content)|faq/i;

function isMarkedHidden({ hidden, style, class: classes }) {
  if (hidden !== undefined) return hidden !== "until-found";
  if (style && HIDING_STYLE.test(style)) return true;
  return Boolean(
    classes &&
    HIDING_CLASS.test(classes) &&
    !SHOWN_ON_WIDE_SCREENS.test(classes),
  );
}

/** Whether a reader never sees it. A tab or a folded section is one tap away. */
export function isHidden({ name, attribs }) {
  if (NEVER_SHOWN.has(name)) return true;
  if (name === "dialog") return attribs.open === undefined;
  return (
    isMarkedHidden(attribs) &&
    !ALWAYS_SHOWN.has(name) &&
    !STREAMED_BY_REACT.test(attribs.id ?? "") &&
    !FOLDED_PANEL.test(`${attribs.role} ${attribs.class}`)
  );
}
