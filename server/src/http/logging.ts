import { LogController, type FastifyServerOptions } from 'fastify';

export interface LogStream {
  write: (line: string) => void;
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
    logController: new LogController({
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
