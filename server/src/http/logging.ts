import {
  LogController,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogStream {
  write: (line: string) => void;
}

/** Fastify's own warning quotes the path, which may hold a token. */
class PathlessLogController extends LogController {
  override replyAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'Request was already answered');
  }
}

/**
 * Logs failures, and at the debug level each request. The serializers name what
 * may be written, since queries hold sign-in codes and database errors hold rows.
 */
export function loggingOptions(
  level: string,
  stream: LogStream | undefined
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new PathlessLogController({
      disableRequestLogging: level !== 'debug',
    }),
    logger: {
      level,
      stream,
      serializers: {
        req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
        err: ({ name, code, message, stack = '' }) => ({
          type: name,
          code,
          message,
          stack,
        }),
      },
    },
  };
}
