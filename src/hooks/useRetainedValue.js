import { useState } from 'react';

/**
 * Returns the primitive `value`, or the last one while it is null or undefined. A sheet or dialog
 * uses it to keep its text during the closing animation.
 */
export function useRetainedValue(value) {
  const [retainedValue, setRetainedValue] = useState(value);
  const currentValue = value ?? retainedValue;
  if (currentValue !== retainedValue) setRetainedValue(currentValue);
  return currentValue;
}
