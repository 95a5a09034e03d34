const { XMLBuilder } = require('fast-xml-parser');

const reply =
  (type) =>
  (body, status = 200) => ({ status, type: `${type}; charset=utf-8`, body });

const asText = reply('text/plain');
const asHtml = reply('text/html');
const asJson = (document, status) => reply('application/json')(JSON.stringify(document), status);
const asXml = (document, status) =>
  reply('application/xml')(
    `<?xml version="1.0" encoding="UTF-8"?>${new XMLBuilder().build(document)}`,
    status,
  );

const GATEWAY_MESSAGES = {
  12: 'NO_OPENAPI_SERVICE_ERROR',
  20: 'SERVICE_ACCESS_DENIED_ERROR',
  22: 'LIMITED_NUMBER_OF_SERVICE_REQUESTS_EXCEEDS_ERROR',
  30: 'SERVICE_KEY_IS_NOT_REGISTERED_ERROR',
};

const gatewayError = (code) => ({
  OpenAPI_ServiceResponse: {
    cmmMsgHeader: {
      errMsg: 'SERVICE ERROR',
      returnAuthMsg: GATEWAY_MESSAGES[code] ?? 'UNKNOWN_ERROR',
      returnReasonCode: String(code),
    },
  },
});

const seoulResult = (code) => ({ RESULT: { CODE: code, MESSAGE: `요청 처리 결과: ${code}` } });

const resultHeader = (code, message = 'ERROR') => ({ resultCode: code, resultMsg: message });

/** The error forms by name. Each takes the behaviour, and the reply that would have been sent. */
const ERROR_FORMS = {
  'http-500': () => asText('Internal Server Error', 500),
  'bad-gateway': () => asHtml('<html><body><h1>502 Bad Gateway</h1></body></html>', 502),
  'login-page': () => asHtml('<!DOCTYPE html><html><body><h1>Wi-Fi 로그인</h1></body></html>'),
  'cut-off': (_, whole) => ({ ...whole, body: whole.body.slice(0, whole.body.length / 2) }),
  'gateway-xml': ({ code, status }) => asXml(gatewayError(code), status),
  'gateway-json': ({ code, status }) => asJson(gatewayError(code), status),
  'portal-code': ({ code }) => asJson({ response: { header: resultHeader(code) } }),
  'bike-code': ({ code }) => asJson({ header: resultHeader(code) }),
  'seoul-json': ({ code }) => asJson(seoulResult(code)),
  'seoul-xml': ({ code }) => asXml(seoulResult(code)),
};

module.exports = { ERROR_FORMS, asJson, asText, asXml, gatewayError, resultHeader, seoulResult };
