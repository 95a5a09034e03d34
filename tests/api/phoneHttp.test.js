import { MAX_REPLY_BYTES } from '../../src/api/limits';

/** Android's XMLHttpRequest during a chunked reply: its events fire, but `loaded` stays at 0. */
class ChunkedRequest extends EventTarget {
  static opened = null;
  onloadend = null;
  open = () => (ChunkedRequest.opened = this);
  send = () => {};
  abort = () => this.onabort?.();
  getAllResponseHeaders = () => '';
  receiveChunk = () => this.dispatchEvent(Object.assign(new Event('progress'), { loaded: 0 }));
  finish = (responseText) => Object.assign(this, { status: 200, responseText }).onloadend();
}

global.XMLHttpRequest = ChunkedRequest;
const { fetchText } = require('../../src/api/httpClient');

const receiveForAMinute = async (text) => {
  const outcome = fetchText('http://127.0.0.1/', {}).catch(({ reason }) => ({ reason }));
  for (let chunk = 0; chunk < 6; chunk += 1) {
    await jest.advanceTimersByTimeAsync(10000);
    ChunkedRequest.opened.receiveChunk();
  }
  ChunkedRequest.opened.finish(text);
  return outcome;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('progress events that count no bytes still keep a reply alive', async () => {
  expect(await receiveForAMinute('whole')).toEqual({ status: 200, text: 'whole' });
});

test('a reply whose size no event told is refused at its end', async () => {
  const { reason } = await receiveForAMinute(' '.repeat(MAX_REPLY_BYTES + 1));
  expect(reason).toBe('tooLarge');
});
