import LokiJSAdapter, { type LokiAdapterOptions } from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

logger.silence();

export function createLokiAdapter(options: LokiAdapterOptions): LokiJSAdapter {
  return new LokiJSAdapter({ useWebWorker: false, useIncrementalIndexedDB: true, ...options });
}
