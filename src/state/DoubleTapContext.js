import { createContext, useContext } from 'react';

export const DoubleTapContext = createContext(null);

/** Returns `guardLastTouch()`. Call it when a tap has put another control under the finger. */
export function useDoubleTapGuard() {
  return useContext(DoubleTapContext);
}
