const REASONS = {
  missingKey: { cause: 'no key is set', cure: 'Set {setting}.' },
  badKey: {
    cause: 'the key was refused',
    cure: 'Check {setting}, and that the key is approved for this dataset and has not expired.',
  },
  quota: {
    cause: "the day's quota is spent",
    cure: 'Wait for the next day, or ask the service to raise the quota of {setting}.',
  },
  rateLimit: { cause: 'too many calls in one second', retryAfterMs: 1000 },
  serverFault: { cause: 'the service had a fault', retryAfterMs: 400 },
  noReply: { cause: 'the service could not be reached', retryAfterMs: 400 },
  unreadable: { cause: 'the reply was cut off or is not data', retryAfterMs: 400 },
  timeout: { cause: 'the reply took too long' },
  refused: {
    cause: 'the request was refused',
    cure: "Compare its path and parameters with the service's reference.",
  },
  tooLarge: { cause: 'the reply is past a limit' },
  invalidRows: {
    cause: 'no row is valid',
    cure: "Compare the fields with the service's reference.",
  },
};

/**
 * Why a fetch failed. It holds our own words and the service's code, never the URL or the
 * service's message, because either can carry the key.
 */
export class SourceFault extends Error {
  constructor(reason, detail) {
    const { cause, retryAfterMs } = REASONS[reason];
    super(detail ? `${cause} (${detail})` : cause);
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }

  explain(setting) {
    const cure = REASONS[this.reason].cure?.replace('{setting}', setting);
    return cure ? `${this.message}. ${cure}` : `${this.message}.`;
  }
}
