const NOTICE_MAX_CHARS = 1500;

const WALLS = [
  [
    /^(?:access denied|just a moment|attention required|(?:403 )?forbidden)/i,
    "The site answered with a bot check or an access block instead of the page.",
  ],
  [
    /^(?:oops|something went wrong|(?:404 |page )not found|50\d )/i,
    "The site answered with an error page.",
  ],
  [
    /maintenance in progress|(?:under|down for) maintenance/i,
    "The site is showing a maintenance notice instead of the page.",
  ],
];

/** Why this is a stand-in for the page that was asked for, or null. */
export function findWall({ title, blocks, text }) {
  if (text.length > NOTICE_MAX_CHARS) return null;
  const headlines = [title, blocks[0]?.text ?? ""];
  const wall = WALLS.find(([sign]) => headlines.some((h) => sign.test(h)));
  return wall?.[1] ?? null;
}
