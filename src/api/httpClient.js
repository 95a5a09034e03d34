import axios from 'axios';
import { MAX_REPLY_BYTES, MAX_SILENCE_MS, MAX_WAIT_MS } from './limits';
import { SourceFault } from './sourceFault';

// Errors come as XML, JSON, text or HTML, under any status, so every body is read as text.
const http = axios.create({
  responseType: 'text',
  validateStatus: null,
  // No service uses one, and in a browser each request would first wait for the cookie store.
  withXSRFToken: false,
});

// All requests share one link, and a phone opens few connections to a host. A request that waits
// its turn behind others hears nothing itself, so progress on any one ends the silence for all.
const silenceBreakers = new Set();

/**
 * Resolves with `{ status, text }` for any HTTP reply; otherwise rejects with a SourceFault.
 * `waitMs` is how long the request may take in all.
 */
export const fetchText = async (
  url,
  { params, signal, maxBytes = MAX_REPLY_BYTES, waitMs = MAX_WAIT_MS, onReply },
) => {
  const tooLarge = () => new SourceFault('tooLarge', `over ${maxBytes / 1024} KB`);
  const request = new AbortController();
  let stoppedBy;
  const stop = (fault) => {
    stoppedBy = fault;
    request.abort();
  };
  const giveUpAfter = (ms, detail) =>
    setTimeout(() => stop(new SourceFault('timeout', detail)), ms);

  const deadline = giveUpAfter(waitMs, `${MAX_WAIT_MS / 1000} s in all`);
  let silence;
  const breakSilence = () => {
    clearTimeout(silence);
    silence = giveUpAfter(MAX_SILENCE_MS, `${MAX_SILENCE_MS / 1000} s of silence`);
  };
  breakSilence();
  silenceBreakers.add(breakSilence);

  const cancel = () => request.abort();
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);

  try {
    const { status, data } = await http.get(url, {
      params,
      signal: request.signal,
      maxContentLength: maxBytes,
      // On Android `loaded` stays still during a text reply. So the event itself is the sign of
      // life, and the size, which a phone does not limit, is checked again at the end.
      onDownloadProgress: ({ loaded, total }) => {
        silenceBreakers.forEach((breakOne) => breakOne());
        if (loaded > maxBytes || total > maxBytes) stop(tooLarge());
      },
    });
    onReply?.();
    if (data.length > maxBytes) stop(tooLarge());
    else return { status, text: data };
  } catch (error) {
    if (error.message.includes('maxContentLength')) stop(tooLarge());
  } finally {
    silenceBreakers.delete(breakSilence);
    clearTimeout(silence);
    clearTimeout(deadline);
    signal?.removeEventListener('abort', cancel);
  }
  throw stoppedBy ?? new SourceFault('noReply');
};
