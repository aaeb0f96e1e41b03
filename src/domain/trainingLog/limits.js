import { formatInteger } from '../../../functions/domain/formatting.js';

const MAX_FILE_MEGABYTES = 10;

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_SESSION_COUNT = 10_000;

export const FILE_SIZE_ERROR = `This file is over ${MAX_FILE_MEGABYTES} MB. Split it, and import each part.`;
export const SESSION_COUNT_ERROR = `This file is too long: the limit is ${formatInteger(MAX_SESSION_COUNT)} sessions. Split it, and import each part.`;
