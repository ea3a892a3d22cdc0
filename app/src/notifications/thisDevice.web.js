// In this order, since each user agent also names the ones that it imitates.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  Android: /Android/,
  iOS: /iPhone|iPad/,
  macOS: /Mac/,
  Windows: /Windows/,
  Linux: /Linux/,
};

const nameFrom = (patterns) =>
  Object.keys(patterns).find((name) =>
    patterns[name].test(navigator.userAgent),
  );

/** This browser as a destination, such as "Firefox on Linux". */
export default {
  kind: "browser",
  target: [nameFrom(BROWSERS) ?? "Browser", nameFrom(SYSTEMS)]
    .filter(Boolean)
    .join(" on "),
};
