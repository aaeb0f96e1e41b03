import { useMemo, useState } from 'react';
import { groupLatestWeeks } from '../../domain/sessionWeeks';

const PAGE_SESSION_COUNT = 100;

/**
 * Returns { weeks, showNextPage } for the first pages of the `sessions` that pass `isMatch`.
 * `showNextPage` is undefined on the last page. A change of `resetKey` returns to the first.
 */
export function useSessionWeeks(sessions, { isMatch, resetKey }) {
  const [paging, setPaging] = useState({ resetKey, pageCount: 1 });
  const pageCount = paging.resetKey === resetKey ? paging.pageCount : 1;
  const minSessionCount = pageCount * PAGE_SESSION_COUNT;
  const { weeks, hasMore } = useMemo(
    () => groupLatestWeeks(sessions, { minSessionCount, isMatch }),
    [sessions, minSessionCount, isMatch],
  );
  const showNextPage = () => setPaging({ resetKey, pageCount: pageCount + 1 });

  return { weeks, showNextPage: hasMore ? showNextPage : undefined };
}
