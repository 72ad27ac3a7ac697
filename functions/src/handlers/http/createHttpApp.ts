import { SERVER_TIME_HEADER } from '@favonio/domain';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request, type Response, type Router } from 'express';

import type { BackendDependencies } from '../../BackendDependencies';
import { ServiceError } from '../../services/ServiceError';
import { createErrorHandler } from './createErrorHandler';

type HttpAppDependencies = Pick<BackendDependencies, 'clock' | 'logger' | 'allowedOrigins'>;

/** Value grids and terrain tiles are binary but compress well. */
function isCompressible(request: Request, response: Response): boolean {
  return response.get('Content-Type') === 'application/octet-stream' || compression.filter(request, response);
}

/** Wraps routers with what every HTTP function shares: server time, compression and JSON errors. */
export function createHttpApp({ clock, logger, allowedOrigins }: HttpAppDependencies, routers: Router[]): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.use(cors({ origin: allowedOrigins, methods: 'GET', exposedHeaders: ['ETag', SERVER_TIME_HEADER] }));
  app.use(compression({ filter: isCompressible }));
  app.use((_request, response, next) => {
    response.set(SERVER_TIME_HEADER, String(clock.getNowMs()));
    next();
  });
  app.use(routers);
  app.use((request) => {
    throw new ServiceError('notFound', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
