import Papa from 'papaparse';
import { countKnownHeaders } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 50;

export interface CsvRecord {
  /** The line of the file on which the record starts, from 1. */
  line: number;
  /** Trimmed. */
  cells: string[];
}

interface Layout {
  delimiter: string;
  headerIndex: number;
}

function decodeText(fileContent: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(fileContent);
  } catch {
    throw new Error('the file is not UTF-8 text; save it from the spreadsheet as "CSV UTF-8"');
  }
}

/** Returns the delimiter and row that yield the most known column names. Title rows may precede it. */
function findLayout(text: string): Layout {
  let bestLayout = { delimiter: ',', headerIndex: 0, headerCount: 0 };
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_ROWS + 1 }).data;
    for (const [headerIndex, cells] of rows.entries()) {
      const headerCount = countKnownHeaders(cells);
      if (headerCount > bestLayout.headerCount) {
        bestLayout = { delimiter, headerIndex, headerCount };
      }
    }
  }
  return bestLayout;
}

function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data: cells, errors }) {
      // An unbalanced quote swallows the rows after it, so skipping only this row would lose them.
      if (errors.length > 0) {
        throw new Error(
          `line ${line} has an unbalanced quote; write a quote inside a quoted value as ""`,
        );
      }
      records.push({ line, cells: cells.map((cell) => cell.trim()) });
      line += cells.join('').split('\n').length;
    },
  });
  return records;
}

/** Returns the header and the non-blank records below it. */
export function parseTable(fileContent: Uint8Array): { header: string[]; records: CsvRecord[] } {
  const text = decodeText(fileContent).replace(/\r\n?/g, '\n');
  if (text.trim() === '') {
    throw new Error('the file is empty');
  }
  const { delimiter, headerIndex } = findLayout(text);
  const [header, ...records] = parseRecords(text, delimiter).slice(headerIndex);
  return {
    header: header?.cells ?? [],
    records: records.filter(({ cells }) => cells.some(Boolean)),
  };
}
