import Papa from 'papaparse';
import { WELLNESS_ITEMS } from '../../../functions/domain/constants.js';
import {
  AVAILABILITY_LABELS,
  BODY_PART_LABELS,
  BODY_SIDE_LABELS,
  INJURY_STATUS_LABELS,
  LEVEL_LABELS,
  PLACING_LABELS,
  SEVERITY_LABELS,
  WELLNESS_LABELS,
} from '../../../functions/domain/labels.js';
import { escapeFormula } from './formulaEscaping.js';
import { SESSION_HEADERS, toSessionCells } from './sessionColumns.js';

// The fields that users type. Every other cell is a number, a date, a time or a label.
const TEXT_FIELDS = ['name', 'weightClass', 'notes'];

/** `labelsByField` is { [field]: { [stored value]: label } }. A value with no label is kept. */
function labelFields(record, labelsByField) {
  const labelEntries = Object.entries(labelsByField).map(([field, labels]) => [
    field,
    labels[record[field]] ?? record[field],
  ]);
  return { ...record, ...Object.fromEntries(labelEntries) };
}

// `toCells(record)` returns a value for each key of `headers`.
const TABLES = {
  sessions: { headers: SESSION_HEADERS, toCells: toSessionCells },
  checkIns: {
    headers: {
      date: 'Date',
      ...Object.fromEntries(WELLNESS_ITEMS.map((item) => [item, `${WELLNESS_LABELS[item]} (1-5)`])),
      weightKg: 'Body weight (kg)',
    },
    toCells: (checkIn) => checkIn,
  },
  injuries: {
    headers: {
      onsetDate: 'Onset date',
      bodyPart: 'Body part',
      side: 'Side',
      severity: 'Severity',
      status: 'Status',
      availability: 'Can train',
      expectedReturn: 'Expected return',
      healedDate: 'Healed on',
      notes: 'Notes',
    },
    toCells: (injury) =>
      labelFields(injury, {
        bodyPart: BODY_PART_LABELS,
        side: BODY_SIDE_LABELS,
        severity: SEVERITY_LABELS,
        status: INJURY_STATUS_LABELS,
        availability: AVAILABILITY_LABELS,
      }),
  },
  competitions: {
    headers: {
      date: 'Date',
      name: 'Event',
      level: 'Level',
      weightClass: 'Weight class',
      wins: 'Bouts won',
      losses: 'Bouts lost',
      placing: 'Placing',
      notes: 'Notes',
    },
    toCells: (competition) =>
      labelFields(competition, { level: LEVEL_LABELS, placing: PLACING_LABELS }),
  },
};

function formatCell(key, value, decimalSeparator) {
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  return TEXT_FIELDS.includes(key) ? escapeFormula(value) : (value ?? '');
}

/**
 * Returns `records`, which are newest first, as CSV text with the oldest first. Excel needs the byte
 * order mark to read UTF-8, and splits only at semicolons in a region that `hasDecimalComma`.
 */
export function formatCsvExport(collection, records, { hasDecimalComma } = {}) {
  const { headers, toCells } = TABLES[collection];
  const [decimalSeparator, delimiter] = hasDecimalComma ? [',', ';'] : ['.', ','];
  const rows = records
    .map(toCells)
    .map((cells) =>
      Object.keys(headers).map((key) => formatCell(key, cells[key], decimalSeparator)),
    )
    .reverse();
  const text = Papa.unparse([Object.values(headers), ...rows], {
    delimiter,
    // LibreOffice splits at all three by default.
    quotes: (cell) => /[,;\t]/.test(cell),
  });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
