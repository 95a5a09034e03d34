import axios from 'axios';
import { MAX_REPLY_BYTES, REPLY_DEADLINE_MS } from './limits';
import { SourceFault } from './sourceFault';

// Errors come as XML, JSON, text or HTML, under any status, so every body is read as text.
const http = axios.create({
  responseType: 'text',
  validateStatus: null,
  // No service uses one, and in a browser each request would first wait for the cookie store.
  withXSRFToken: false,
});

/** Resolves with `{ status, text }` for any HTTP reply; otherwise rejects with a SourceFault. */
export const fetchText = async (url, { params, signal, maxBytes = MAX_REPLY_BYTES, onReply }) => {
  const tooLarge = () => new SourceFault('tooLarge', `over ${maxBytes / 1024} KB`);
  const request = new AbortController();
  let stoppedBy;
  const stop = (fault) => {
    stoppedBy = fault;
    request.abort();
  };
  const cancel = () => request.abort();
  const deadline = setTimeout(() => stop(new SourceFault('timeout')), REPLY_DEADLINE_MS);
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);

  try {
    const { status, data } = await http.get(url, {
      params,
      signal: request.signal,
      maxContentLength: maxBytes,
      // A phone's XMLHttpRequest has no size limit of its own.
      onDownloadProgress: ({ loaded, total }) => {
        if (loaded > maxBytes || total > maxBytes) stop(tooLarge());
      },
    });
    onReply?.();
    if (data.length > maxBytes) stop(tooLarge());
    else return { status, text: data };
  } catch (error) {
    if (error.message.includes('maxContentLength')) stop(tooLarge());
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', cancel);
  }
  throw stoppedBy ?? new SourceFault('noReply');
};
