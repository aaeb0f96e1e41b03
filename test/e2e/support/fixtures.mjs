import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { connectAdmin } from '../../../dev/seed/admin.mjs';
import { queryByAthlete, toRecord } from '../../../functions/shared/documents.js';
import { getLaunchOptions } from '../../support/chromium.mjs';
import { createPhone } from './phone.mjs';
import { seedAccountWithTriggers } from './seedWithTriggers.mjs';

export { expect };

export const test = baseTest.extend({
  launchOptions: [getLaunchOptions(), { scope: 'worker' }],

  /** { auth, db } of the Admin SDK. */
  admin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const admin = connectAdmin();
      await provide(admin);
      await admin.close();
    },
    { scope: 'worker' },
  ],

  /** createAccount(options) seeds an account with a unique uid. For `options`, see seedAccount. */
  createAccount: async ({ admin }, provide) => {
    await provide((options) => {
      const suffix = randomUUID().slice(0, 8);
      return seedAccountWithTriggers(admin, {
        uid: `e2e-${suffix}`,
        displayName: `Judoka ${suffix}`,
        ...options,
      });
    });
  },

  /** readDocument('users/uid') returns the server's copy, or undefined. */
  readDocument: async ({ admin }, provide) => {
    await provide(async (documentPath) => (await admin.db.doc(documentPath).get()).data());
  },

  /** readRecords(collection, account) returns the athlete's plain records on the server. */
  readRecords: async ({ admin }, provide) => {
    await provide(async (collection, { uid }) => {
      const { docs } = await queryByAthlete(admin.db, collection, uid).get();
      return docs.map(toRecord);
    });
  },

  /**
   * openPhone(account, options) launches the app on a new phone, and signs in unless `account` is
   * null. For `options`, see createPhone. The test fails if any phone logged an error.
   */
  openPhone: async ({ browser }, provide) => {
    const phones = [];
    await provide(async (account, options) => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      await phone.launchApp();
      if (account) await phone.signIn(account);
      return phone;
    });
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(errors, 'console errors and page errors').toEqual([]);
  },
});
