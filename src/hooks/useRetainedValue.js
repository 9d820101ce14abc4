import { useState } from 'react';

/**
 * Returns `value`, or the last one while it is null or undefined. A sheet or dialog uses it to keep
 * its content during the closing animation. An object must keep its identity between renders.
 */
export function useRetainedValue(value) {
  const [retainedValue, setRetainedValue] = useState(value);
  const currentValue = value ?? retainedValue;
  if (currentValue !== retainedValue) setRetainedValue(currentValue);
  return currentValue;
}
