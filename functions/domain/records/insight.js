export const INSIGHT = {
  collection: 'insights',
  name: 'insight',
  writer: 'server',
  isDeletionFinal: false,
  fields: {
    weekStart: {},
    headline: { default: null },
    body: { default: '' },
    metrics: { default: null },
    // True if the log has changed and the insight is too old to be rewritten.
    isOutdated: { default: false },
    status: {},
    attemptCount: {},
    createdAt: { isInstant: true },
  },
  sortFields: ['weekStart'],
};
