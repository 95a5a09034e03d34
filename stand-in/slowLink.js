const TICK_MS = 100;

/**
 * A weak signal. Returns a function that sends a body at `kbps` kilobits a second, shared equally
 * with the other replies on their way, or with `inTurn` only once those before it have gone.
 * It runs on the global timers, so a test's fake clock drives it.
 */
const createSlowLink = () => {
  const sending = new Set();

  return (response, body, { kbps, inTurn }) => {
    let sent = 0;
    const finish = () => {
      clearInterval(ticker);
      sending.delete(response);
    };
    const ticker = setInterval(() => {
      const [first] = sending;
      if (inTurn && first !== response) return;
      const bytes = Math.ceil((kbps * TICK_MS) / 8 / (inTurn ? 1 : sending.size));
      response.write(body.subarray(sent, sent + bytes));
      sent += bytes;
      if (sent < body.length) return;
      finish();
      response.end();
    }, TICK_MS);
    sending.add(response);
    if (response.destroyed) finish();
    else response.on('close', finish);
  };
};

module.exports = { createSlowLink };
