const MISREAD_BYTES = /Ã[¡-¿ ]|Â|â€|\ufffd/;
const NOT_PLAIN = /[^!-~£¥€]/g;

/** Whether two lines of mostly ASCII differ only where one has misread its accents. */
export function isGarbled(before, after) {
  if (MISREAD_BYTES.test(before) === MISREAD_BYTES.test(after)) return false;
  const [first, second] = [before, after].map((text) =>
    text.replaceAll("â€", "").replace(NOT_PLAIN, ""),
  );
  return (
    first === second && first.length > Math.min(before.length, after.length) / 2
  );
}
