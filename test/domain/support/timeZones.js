// Both extremes of offset, fractional offsets, and clock changes at 02:00, at midnight and by 30 min.
export const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

/** Sets the zone until the test ends. The test file must select timeZoneEnvironment.js. */
export function setTimeZone(timeZone) {
  globalThis.setTimeZone(timeZone);
}
