import { consoleTransport, logger } from 'react-native-logs';

export const log = logger.createLogger({
  severity: 'info',
  transport: consoleTransport,
  printDate: false,
});

/** Outside text, made safe for one line of a log. */
export const quoted = (text) => JSON.stringify(String(text).slice(0, 60));
