import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function whose identity never changes and which calls the latest `callback`. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), []);
}
