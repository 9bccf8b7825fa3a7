import { fingerprint } from '../media/fingerprint';
import { EDITABLE, type Cells } from './facts';

export const COLUMNS = {
  site: ['site'],
  name: ['name'],
  fact: ['fact'],
  value: ['value'],
  en: ['note_en'],
  ko: ['note_ko'],
  sources: ['sources', 'source'],
  hint: ['how_to_write_the_value'],
  stamp: ['stamp'],
} as const;

export type Column = keyof typeof COLUMNS;

/** Text that a spreadsheet would run as a formula, or that already starts with the apostrophe that prevents this. */
const FORMULA = /^'*[=+\-@]/;

export const guardFormula = (text: string) => (FORMULA.test(text) ? `'${text}` : text);
export const unguardFormula = (text: string) => (text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text);

/** Spreadsheets change line breaks and spaces as they save, which is no edit. */
export const squeeze = (text: string) => text.replace(/\s+/g, ' ').trim();

/**
 * What a row held when it was exported. Importing tells from it which rows the curator edited, and which of those
 * someone else has changed since. The letter keeps a spreadsheet from reading it as a number.
 */
export const stampOf = (siteId: string, factName: string, cells: Cells) =>
  `x${fingerprint([siteId, factName, ...EDITABLE.map((column) => squeeze(cells[column]))])}`;
