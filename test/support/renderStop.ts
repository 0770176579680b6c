import type { Stop } from '@kilopost/domain';
import { buildRoute } from '../builders/routes';
import { pressControl, renderApp } from './renderApp';

/** Renders the app and opens Stop detail for the only stop of an active route. */
export async function renderStop(stop: Partial<Stop> = {}) {
  const app = await renderApp({
    tables: { routes: [buildRoute({ status: 'active', stops: [stop] })] },
  });
  await pressControl(/^Open active route/);
  await pressControl(/stop, Frischelager Süd/);
  return { ...app, getSentStop: () => app.backend.tables.routes[0]?.stops[0] };
}
