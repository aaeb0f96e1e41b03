export const INSIGHT = {
  collection: 'insights',
  name: 'insight',
  writer: 'server',
  isDeletionFinal: false,
  fields: {
    weekStart: {},
    body: { default: '' },
    metrics: { default: null },
    status: {},
    attemptCount: {},
    createdAt: { isInstant: true },
  },
  sortFields: ['weekStart'],
};
