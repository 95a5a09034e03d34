const consumers = require('node:stream/consumers');
const { setTimeout: sleep } = require('node:timers/promises');
const { gzipSync } = require('node:zlib');
const DEFAULT_KEYS = require('./keys');
const { routePortal } = require('./portalProtocol');
const { ERROR_FORMS, asJson, asText } = require('./replies');
const { routeSeoul } = require('./seoulProtocol');
const { createSlowLink } = require('./slowLink');
const { PORTAL_OPERATIONS, SEOUL_LISTS } = require('./sources');

const SOURCES = [...SEOUL_LISTS.values(), ...PORTAL_OPERATIONS.values()]
  .map(({ source }) => source)
  .concat('config');

const appliesTo = (behaviour, { page, params }) =>
  behaviour.times !== 0 &&
  (behaviour.page ?? page) === page &&
  (behaviour.operator ?? params.providerName) === params.providerName;

const scriptedReply = (behaviour, usual) => {
  if (behaviour.form) return ERROR_FORMS[behaviour.form](behaviour, usual);
  if ('json' in behaviour) return asJson(behaviour.json, behaviour.status);
  if ('text' in behaviour) return asText(behaviour.text, behaviour.status);
  return usual;
};

/**
 * The data services and the hosted config, as one request handler.
 * docs/stand-in.md lists the behaviours that `tell` takes.
 */
const createStandIn = ({ dataset, config, keys = DEFAULT_KEYS }) => {
  const behaviours = new Map();
  const sendSlowly = createSlowLink();

  const route = (url) =>
    url.pathname === '/regions.json'
      ? { source: 'config', params: {}, answer: () => asJson(standIn.config) }
      : (routeSeoul(url, keys) ?? routePortal(url, keys));

  const takeBehaviour = (call) => {
    const behaviour = behaviours.get(call.source);
    if (!behaviour || !appliesTo(behaviour, call)) return {};
    if (behaviour.times) behaviour.times -= 1;
    return behaviour;
  };

  const replyTo = async (request) => {
    const url = new URL(request.url, 'http://stand-in');
    if (url.pathname === '/tell' && request.method === 'POST') {
      const { source, ...behaviour } = await consumers.json(request);
      standIn.tell(source, behaviour);
      return asText('ok\n');
    }
    const { answer, ...call } = route(url);
    standIn.calls.push(call);
    const behaviour = takeBehaviour(call);
    const reply = scriptedReply(behaviour, answer(standIn.dataset, behaviour));
    if (behaviour.delayMs) await sleep(behaviour.delayMs, null, { ref: false });
    await behaviour.until;
    return behaviour.drop ? null : { ...reply, behaviour };
  };

  const standIn = {
    dataset,
    config,
    keys,
    calls: [],

    tell: (source, behaviour = {}) => {
      if (source !== 'all' && !SOURCES.includes(source)) {
        throw new Error(`source must be all, or one of ${SOURCES.join(', ')}`);
      }
      if (behaviour.form && !Object.hasOwn(ERROR_FORMS, behaviour.form)) {
        throw new Error(`form must be one of ${Object.keys(ERROR_FORMS).join(', ')}`);
      }
      if ('kbps' in behaviour && !(behaviour.kbps > 0)) {
        throw new Error('kbps must be a number above 0');
      }
      (source === 'all' ? SOURCES : [source]).forEach((key) =>
        behaviours.set(key, { ...behaviour }),
      );
    },

    /** Holds a source's replies back until the returned function is called. */
    hold: (source, behaviour) => {
      let release;
      standIn.tell(source, { ...behaviour, until: new Promise((resolve) => (release = resolve)) });
      return release;
    },

    dataCalls: () => standIn.calls.filter(({ source }) => source !== 'config'),

    handle: async (request, response) => {
      const reply = await replyTo(request).catch((error) => asText(`${error.message}\n`, 400));
      if (!reply) {
        response.destroy();
        return;
      }
      const { gzip, kbps, inTurn } = reply.behaviour ?? {};
      response.writeHead(reply.status, {
        'Content-Type': reply.type,
        'Cache-Control': 'no-store',
        'Access-Control-Allow-Origin': '*',
        ...(gzip && { 'Content-Encoding': 'gzip' }),
      });
      const body = gzip ? gzipSync(reply.body) : reply.body;
      if (kbps) sendSlowly(response, Buffer.from(body), { kbps, inTurn });
      else response.end(body);
    },
  };
  return standIn;
};

module.exports = { createStandIn };
