const UNANSWERED = ['noReply', 'timeout'];

export const wentUnanswered = (fault) => UNANSWERED.includes(fault?.reason);

/** Offline means that NetInfo says so, and that a request then got no HTTP reply at all. */
export const createReachability = () => {
  let hintedOffline = false;
  let replies = 0;
  let repliesAtHint = 0;
  let silent = false;

  return {
    isOffline: () => hintedOffline && silent,

    /** NetInfo can be wrong for a minute, so its word is tested with a request. */
    isInDoubt: () => hintedOffline && (silent || replies === repliesAtHint),

    /** Returns whether the hint is news. */
    hint: (offline) => {
      if (offline === hintedOffline) return false;
      hintedOffline = offline;
      repliesAtHint = replies;
      return true;
    },

    followRequest: () => {
      const repliesBefore = replies;
      return {
        onReply: () => {
          replies += 1;
          silent = false;
        },
        onFault: (fault) => {
          if (wentUnanswered(fault) && replies === repliesBefore) silent = true;
        },
      };
    },
  };
};
