import type { Plugin } from 'vite';
import {
  DISPATCH_COMMANDS,
  runDispatchCommand,
} from '../dispatch/runDispatchCommand';

/** Adds the dispatch buttons to the preview page, and serves POST /dispatch/<command> for them. */
export function createDispatchPlugin(databaseUrl: string): Plugin {
  const buttons = DISPATCH_COMMANDS.filter(command => command.buttonLabel).map(
    ({ name, buttonLabel }) =>
      `<button value="${name}">${buttonLabel}</button>`,
  );
  return {
    name: 'dispatch',
    transformIndexHtml: html =>
      html.replace('<!-- dispatch buttons -->', buttons.join('')),
    configureServer(server) {
      server.middlewares.use('/dispatch', (request, response, next) => {
        if (request.method !== 'POST') {
          next();
          return;
        }
        runDispatchCommand(databaseUrl, request.url?.slice(1)).then(
          output => response.end(String(output)),
          (error: unknown) => response.writeHead(500).end(String(error)),
        );
      });
    },
  };
}
