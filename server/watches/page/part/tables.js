import { lineage, oncePerOutline, rangeOf, textIn } from "./outline.js";

const CELLS = new Set(["td", "th"]);

function cellsOf(outline, row) {
  return row.children.filter(
    (cell) => CELLS.has(cell.name) && outline.ranges.has(cell),
  );
}

/** Calls `add(range, form, values)` for each cell of a row that names others. */
export function addRow(outline, row, add) {
  const cells = cellsOf(outline, row);
  if (cells.length < 2) return;
  const ranges = cells.map((cell) => rangeOf(outline, cell));
  if (isHeaderRow(row, cells)) {
    ranges.forEach((range, index) =>
      add(range, "column", () => columnsOf(outline).get(row)[index]),
    );
    return;
  }
  // A row may hold several pairs, or start with a rank or an icon.
  const headers = ranges.filter((_, index) => cells[index].name === "th");
  const firstWords = ranges.find((range) =>
    /\p{L}/u.test(textIn(outline, range)),
  );
  const names =
    headers.length > 0 ? headers : [ranges[0], firstWords ?? ranges[0]];
  names.forEach((name, index) => {
    const end = headers[index + 1]?.start ?? ranges.at(-1).end;
    if (name.end < end) add(name, "field", () => [{ start: name.end, end }]);
  });
}

function isHeaderRow(row, cells) {
  return (
    cells.length > 1 &&
    (row.parent.name === "thead" || cells.every(({ name }) => name === "th"))
  );
}

/** Maps each header row to the ranges of its columns, down to the next header. */
const columnsOf = oncePerOutline((outline) => {
  const byHeader = new Map();
  const byTable = new Map();
  for (const row of outline.ranges.keys()) {
    if (row.name !== "tr") continue;
    const cells = cellsOf(outline, row);
    const table = lineage(row, 3).find(({ name }) => name === "table");
    if (isHeaderRow(row, cells)) {
      byHeader.set(
        row,
        cells.map(() => []),
      );
      byTable.set(table, byHeader.get(row));
    } else if (byTable.get(table)?.length === cells.length) {
      // Merged cells would put a row's values under the wrong names.
      byTable
        .get(table)
        .forEach((column, index) =>
          column.push(rangeOf(outline, cells[index])),
        );
    }
  }
  return byHeader;
});
