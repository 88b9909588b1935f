import express from 'express';
import helmet from 'helmet';
import {createAccountRouter} from './accounts/routes.js';
import {handleError, HttpError} from './http/errors.js';
import {createRequestLogger} from './logger.js';
import {createSyncRouter} from './sync/routes.js';
import {createTransferRouter} from './transfers/routes.js';

/** Returns the Express app. `syncOptions` are those of createSyncRouter. */
export function createApp({pool, logger, ...syncOptions}) {
  const app = express();
  app.disable('etag');
  app.use(createRequestLogger(logger), helmet(), (request, response, next) => {
    // A phone's HTTP cache would otherwise keep received notes on disk.
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (request, response) => {
    await pool.query('SELECT 1');
    response.json({status: 'ok'});
  });
  app.use(createAccountRouter(pool));
  app.use('/transfers', createTransferRouter(pool));
  app.use('/sync', createSyncRouter({pool, logger, ...syncOptions}));

  app.use(() => {
    throw new HttpError(404, 'not_found', 'There is nothing at this address.');
  });
  app.use(handleError);
  return app;
}
