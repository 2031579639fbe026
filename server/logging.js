import {LogController} from 'fastify';

// A URL can hold a ticket and an error's other properties can hold request data.
export const LOG_SERIALIZERS = {
  req: request => ({method: request.method, route: request.routeOptions.url}),
  err: ({name, code, message, stack}) => ({name, code, message, stack}),
};

/** Writes one line per request in place of Fastify's two. */
export class AccessLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const entry = {req: request, res: reply, responseTime: reply.elapsedTime};
    if (error) {
      reply.log.error({...entry, err: error}, 'request errored');
    } else {
      reply.log.info(entry, 'request completed');
    }
  }
}
