import { logger } from '@nozbe/watermelondb/utils/common';
import fc from 'fast-check';
import { removeTestDirectories } from './createTestDirectory';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });
logger.silence();
afterAll(removeTestDirectories);
