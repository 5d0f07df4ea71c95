import Papa from 'papaparse';

import { UserError } from '@/models/userError';
import { findMaxBy } from '@/utils/collections';

import { foldKeyword } from './cells';
import { FITNOTES_DAILY_FORMAT, FITNOTES_WORKOUTS_FORMAT } from './fitNotesFormats';
import { HEVY_FORMAT } from './hevyFormat';
import { WEIGHT_FIELDS, type Field, type Header, type LogFormat } from './logFormat';
import { STRONG_FORMAT } from './strongFormat';

export interface FileLayout {
  format: LogFormat;
  header: Header;
  /** Counted from 1. */
  headerRowNumber: number;
  /** The index in the text of the first row below the header. */
  bodyOffset: number;
}

const FORMATS = [STRONG_FORMAT, HEVY_FORMAT, FITNOTES_DAILY_FORMAT, FITNOTES_WORKOUTS_FORMAT];
const DELIMITERS = [',', ';', '\t'];
/** A quote opens a cell only directly after the delimiter, so a space before it is part of that. */
const SPACED_DELIMITERS = [', ', '; '];
/** Leaves room for a title or export details above the header. */
const HEADER_SEARCH = { lineCount: 20, characterCount: 20_000 };
/** A line with fewer known column names is not a header. */
const MIN_KNOWN_COLUMN_COUNT = 4;

const ZIP_SIGNATURE = 'PK\u0003\u0004';
/** What a UTF-8 decoder writes for an invalid byte. */
const REPLACEMENT_CHARACTER = '\ufffd';
export const ENCODING_ADVICE = 'Export it again from the app, or save it as “CSV UTF-8”.';

function findColumnIndexes(format: LogFormat, keywords: readonly string[]): Header['indexes'] {
  const indexes = new Map<Field, number>();
  for (const [field, names] of Object.entries(format.columns)) {
    const fieldKeywords = names.map(foldKeyword);
    const index = keywords.findIndex((keyword) => fieldKeywords.includes(keyword));
    if (index >= 0) indexes.set(field as Field, index);
  }
  return indexes;
}

function countKnownColumns({ header }: FileLayout): number {
  return header.indexes.size;
}

/** Returns the layouts of the first line that reads as a header with any delimiter and format. */
function listCandidateLayouts(text: string): FileLayout[] {
  const sample = text.slice(0, HEADER_SEARCH.characterCount);
  const lines = sample.split('\n', HEADER_SEARCH.lineCount);
  const delimiters = [
    ...SPACED_DELIMITERS.filter((delimiter) => sample.includes(`${delimiter}"`)),
    ...DELIMITERS,
  ];
  let bodyOffset = 0;
  for (const [lineIndex, line] of lines.entries()) {
    bodyOffset += line.length + 1;
    const position = { headerRowNumber: lineIndex + 1, bodyOffset };
    const layouts = delimiters
      .flatMap((delimiter) => {
        const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
        const names = cells.map((cell) => cell.trim());
        const keywords = names.map(foldKeyword);
        return FORMATS.map((format) => ({
          ...position,
          format,
          header: { names, delimiter, indexes: findColumnIndexes(format, keywords) },
        }));
      })
      .filter((layout) => countKnownColumns(layout) >= MIN_KNOWN_COLUMN_COUNT);
    if (layouts.length > 0) return layouts;
  }
  return [];
}

function assertCsvText(text: string): void {
  if (!/\S/.test(text)) throw new UserError('This file is empty. Export it again from the app.');
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new UserError('This is a spreadsheet or a ZIP archive. Choose the CSV file itself.');
  }
  if (/^\s*[{[]/.test(text)) {
    throw new UserError('This is a JSON file, not a CSV. For a Tonus backup, use Restore instead.');
  }
  // UTF-16 has a NUL beside each Latin letter.
  if (text.includes(REPLACEMENT_CHARACTER) || text.slice(0, 2).includes('\u0000')) {
    throw new UserError(
      `This file isn’t UTF-8 text, so names would be garbled. ${ENCODING_ADVICE}`,
    );
  }
}

function assertRequiredColumns({ format, header: { indexes } }: FileLayout): void {
  const hasWeight = WEIGHT_FIELDS.some((field) => indexes.has(field));
  const fields: readonly Field[] = [...format.requiredFields, ...(hasWeight ? [] : WEIGHT_FIELDS)];
  const missingField = fields.find((field) => !indexes.has(field));
  if (missingField === undefined) return;
  throw new UserError(
    `This looks like a ${format.source} export, but it has no “${format.columns[missingField]?.[0]}” column. Export it again from the app.`,
  );
}

/** Finds the header of `text`, whose lines end in LF, or throws a `UserError` with the cause. */
export function detectFileLayout(text: string): FileLayout {
  assertCsvText(text);
  const layout = findMaxBy(listCandidateLayouts(text), countKnownColumns);
  if (!layout) {
    throw new UserError(
      'This file has no header row from Strong, Hevy or FitNotes. Choose the workout export, with the column names in its first row.',
    );
  }
  assertRequiredColumns(layout);
  return layout;
}
