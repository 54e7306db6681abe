// MySSI exports its page's whitespace: tabs separate the people, and the dive centre is indented.
const COMBINED_HEADER = /^\s*dive buddy \/ instructor \/ center\s*$/i;
const CENTER_INDENT = /\t {8,}(?=\S)/;
const INSTRUCTOR_LABEL = /SSI Pro: ([^\t(]*)(\(\d+\))?/g;

function splitCell(cell: string): [buddies: string, center: string] {
  if (COMBINED_HEADER.test(cell)) return ['Dive Buddy / Instructor', 'Dive Center'];
  const [people = '', center = ''] = cell.split(CENTER_INDENT);
  return [people.replace(INSTRUCTOR_LABEL, '$1'), center];
}

/** Returns a function that splits MySSI's column of people and dive centre in an untrimmed row. */
export function createMySsiSplitter(headers: string[]): (cells: string[]) => string[] {
  const columnIndex = headers.findIndex((header) => COMBINED_HEADER.test(header));
  if (columnIndex === -1) return (cells) => cells;
  return (cells) =>
    cells.flatMap((cell, index) => (index === columnIndex ? splitCell(cell) : cell));
}
