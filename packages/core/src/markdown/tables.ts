import { type Column, createNode, type Node, type NodeOf, type Span } from "./ast";
import { COLUMN_LIMIT } from "./limits";

/** In characters. Text up to the first never wraps; no column asks for more than the second. */
const UNWRAPPED_WIDTH = 10;
const WIDEST = 26;
const PICTURE: Column = { min: 9, max: 40 };
const INDENT = 3;

const widen = (column: Column, { min, max }: Column) => {
  column.min = Math.max(column.min, Math.min(min, WIDEST));
  column.max = Math.max(column.max, max);
};

/** East Asian letters and emoji take two columns, and a tab up to four. */
export const columnsOf = (text: string) =>
  text.replace(/[\t\u2600-\ud7ff]/g, (letter) => (letter === "\t" ? "xxxx" : "xx")).length;

/** Text that takes the room that a span will: an emoji is far narrower than its shortcode. */
function asWideAs({ text, entity }: Span): string {
  if (entity?.kind === "emoji") return "xxx";
  return entity?.kind === "picture" ? "x".repeat(PICTURE.min) : text;
}

function measureText(text: string): Column {
  const width = { min: 0, max: 0 };
  for (const line of text.split("\n")) {
    const max = columnsOf(line);
    // Long prose gets a wider column, so that its row does not become a tower.
    widen(width, { min: Math.max(Math.min(max, UNWRAPPED_WIDTH), max / 5), max });
    for (const word of line.split(" ")) widen(width, { min: columnsOf(word), max: 0 });
  }
  return width;
}

function measure(node: Node): Column {
  if (node.type === "gallery") return PICTURE;
  if (node.type === "code") return { min: node.listing.width + INDENT, max: WIDEST };
  const width = measureText("spans" in node ? node.spans.map(asWideAs).join("") : "");
  for (const child of node.children) widen(width, measure(child));
  if (node.type === "item" || node.type === "details") width.min += INDENT;
  return width;
}

const emptyCell = (column: number, columnSpan: number) =>
  createNode({ type: "cell", header: false, column, columnSpan, rowSpan: 1 });

/** Gives each cell its columns, fills the gaps between cells, and measures the columns. */
export function layOutTable(table: NodeOf<"table">): void {
  const { columns } = table;
  /** For each column, the first row that no cell from above reaches into. */
  const freeFrom: number[] = [];

  const ends = table.children.map((row, rowIndex) => {
    const placed: Node[] = [];
    let column = 0;
    for (const cell of row.children as NodeOf<"cell">[]) {
      const gapStart = column;
      while (column < COLUMN_LIMIT - 1 && rowIndex < (freeFrom[column] ?? 0)) column++;
      if (column > gapStart) placed.push(emptyCell(gapStart, column - gapStart));
      if (column === COLUMN_LIMIT) {
        for (const child of cell.children) placed[placed.length - 1]!.children.push(child);
        continue;
      }
      cell.column = column;
      cell.columnSpan = Math.min(cell.columnSpan, COLUMN_LIMIT - column);
      const { min, max } = measure(cell);
      const share = { min: min / cell.columnSpan, max: max / cell.columnSpan };
      for (; column < cell.column + cell.columnSpan; column++) {
        while (columns.length <= column) columns.push({ min: 1, max: 1 });
        widen(columns[column]!, share);
        freeFrom[column] = rowIndex + cell.rowSpan;
      }
      placed.push(cell);
    }
    row.children = placed;
    row.leads = rowIndex === 0;
    return column;
  });

  table.children.forEach((row, rowIndex) => {
    const end = ends[rowIndex]!;
    if (end < columns.length) row.children.push(emptyCell(end, columns.length - end));
  });
}
