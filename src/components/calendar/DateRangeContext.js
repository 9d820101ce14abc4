import { createContext } from 'react';

/** `{ minDate, maxDate }`, which react-native-calendars passes to neither its header nor its days. */
export const DateRangeContext = createContext({});
