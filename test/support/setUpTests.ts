import { logger } from '@nozbe/watermelondb/utils/common';
import fc from 'fast-check';
import { removeTestDirectories } from './createTestDirectory';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });
logger.silence();
afterAll(removeTestDirectories);

// FlatList renders more rows from a timer of its own, which no test can wrap in act().
const printError = console.error;
console.error = (message: unknown, ...values: unknown[]) => {
  const isListTimerWarning =
    String(message).includes('not wrapped in act') && values[0] === 'VirtualizedList';
  if (!isListTimerWarning) printError(message, ...values);
};
