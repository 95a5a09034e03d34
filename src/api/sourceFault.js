// `waitsMs` lists the wait before each retry, and `jitter` is the share by which a wait may vary.
const REASONS = {
  missingKey: { cause: 'no key is set', cure: 'Set {setting}.' },
  badKey: {
    cause: 'the key was refused',
    cure: 'Check {setting}, and that the key is approved for this dataset and has not expired.',
  },
  sampleKey: {
    cause: 'the "sample" key allows five rows',
    cure: 'Set {setting} to a key of your own.',
  },
  quota: {
    cause: "the day's quota is spent",
    cure: 'Wait for the next day, or ask the service to raise the quota of {setting}.',
  },
  rateLimit: { cause: 'too many calls in one second', waitsMs: [1000] },
  // A reply takes about 3 s, so an early retry meets the same crowd, as do phones that retry in step.
  busy: { cause: 'the gateway is busy', waitsMs: [1000, 2500, 4500], jitter: 0.25 },
  serverFault: { cause: 'the service had a fault', waitsMs: [400] },
  noReply: { cause: 'the service could not be reached', waitsMs: [400] },
  unreadable: { cause: 'the reply was cut off or is not data', waitsMs: [400] },
  timeout: { cause: 'the reply took too long' },
  refused: {
    cause: 'the request was refused',
    cure: "Compare its path and parameters with the service's reference.",
  },
  tooLarge: { cause: 'the reply is past a limit' },
  incomplete: { cause: 'part of the list is missing' },
  invalidRows: {
    cause: 'most rows are invalid, or lack their count or battery',
    cure: "Compare the fields with the service's reference.",
  },
  shrunk: { cause: 'the list has shrunk too far to be believed' },
};

/** Whether the network, and not the service, may be to blame. */
export const wentUnanswered = (fault) => ['noReply', 'timeout'].includes(fault?.reason);

/**
 * Why a fetch failed. It holds our own words and the service's code, never the URL or the
 * service's message, because either can carry the key.
 */
export class SourceFault extends Error {
  constructor(reason, detail) {
    const { cause } = REASONS[reason];
    super(detail ? `${cause} (${detail})` : cause);
    this.reason = reason;
  }

  /** How long to wait before asking again, given the page's earlier faults, or null to give up. */
  waitBeforeRetry(earlierFaults) {
    const { waitsMs = [], jitter = 0 } = REASONS[this.reason];
    const waitMs = waitsMs[earlierFaults.filter(({ reason }) => reason === this.reason).length];
    return waitMs === undefined ? null : waitMs * (1 + jitter * (2 * Math.random() - 1));
  }

  explain(setting) {
    const cure = REASONS[this.reason].cure?.replace('{setting}', setting);
    return cure ? `${this.message}. ${cure}` : `${this.message}.`;
  }
}
