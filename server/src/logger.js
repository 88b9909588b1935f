import pino from 'pino';
import {pinoHttp} from 'pino-http';

// Allow-lists: headers, query strings, bodies and the other properties of an
// error can all hold tokens or note text.
const SERIALIZERS = {
  req: request => ({
    method: request.method,
    path: request.originalUrl.split('?')[0],
  }),
  res: response => ({statusCode: response.statusCode}),
  err: error => ({code: error.code, stack: error.stack}),
};

export function createLogger(level, destination) {
  return pino({level, serializers: SERIALIZERS}, destination);
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: SERIALIZERS,
    wrapSerializers: false,
    customLogLevel: (request, {statusCode}) =>
      statusCode === 500 ? 'error' : 'info',
  });
}
