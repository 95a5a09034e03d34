const { once } = require('node:events');
const http = require('node:http');

/** Listens on loopback unless told otherwise. Port 0 takes any free one. */
const listen = async (handle, { port = 0, host = '127.0.0.1' } = {}) => {
  const server = http.createServer(handle).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${server.address().port}`,
    close: () => {
      server.close().closeAllConnections();
      return once(server, 'close');
    },
  };
};

/** Sends the requests under `prefix` to one handler, and the rest to another. */
const mount = (prefix, inner, outer) => (request, response) => {
  if (!request.url.startsWith(`${prefix}/`)) return outer(request, response);
  request.url = request.url.slice(prefix.length);
  return inner(request, response);
};

module.exports = { listen, mount };
