import { useEffect, useState } from 'react';

/**
 * Subscribes to a watcher of services/queries.js, unless `params` is null.
 * Returns { data, error, retry }. `data` is undefined until the server has answered.
 */
export function useLiveQuery(watchQuery, params) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});
  const requestKey = JSON.stringify({ params, attemptCount });

  useEffect(() => {
    const request = JSON.parse(requestKey);
    if (request.params === null) return undefined;
    return watchQuery(
      request.params,
      (data) => setResult({ requestKey, data }),
      (error) => setResult({ requestKey, error }),
    );
  }, [watchQuery, requestKey]);

  const { data, error } = result.requestKey === requestKey ? result : {};
  return { data, error, retry: () => setAttemptCount(attemptCount + 1) };
}
