import { useDeferredValue } from 'react';

/** Mounts `children` after the screen's first frame, while its transition is still running. */
function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}

export default Deferred;
