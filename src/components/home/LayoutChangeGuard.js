import { useImperativeHandle, useState } from 'react';
import TouchGuard from '../TouchGuard';

/** A TouchGuard that `ref.current.restartGuard()` starts without re-rendering the screen. */
function LayoutChangeGuard({ ref }) {
  const [startCount, setStartCount] = useState(0);
  useImperativeHandle(ref, () => ({ restartGuard: () => setStartCount((count) => count + 1) }), []);
  return startCount > 0 && <TouchGuard key={startCount} />;
}

export default LayoutChangeGuard;
