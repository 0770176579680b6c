import {
  stopOrderSchema,
  stopTaskUpdateSchema,
  stopUpdateSchema,
} from '@kilopost/domain';
import { z } from 'zod';
import { defineWrite } from '../../sync/outbox/WriteKind';

/**
 * All route progress shares one key: the start of a route must not overtake the
 * last stop of the previous one, because only one route can be active.
 */
const ROUTES_ORDERING_KEY = 'routes';

// Payloads carry names so that an item stays readable after dispatch deletes its record.

export const routeStartWrite = defineWrite({
  kind: 'routeStart',
  schema: z.object({ routeId: z.string(), routeName: z.string() }),
  getOrderingKey: () => ROUTES_ORDERING_KEY,
  buildRequest: ({ createdAt, payload }) => ({
    method: 'PATCH',
    path: `/routes/${payload.routeId}`,
    body: { status: 'active', startedAt: createdAt },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'play',
    title: t('routes.started'),
    detail: payload.routeName,
  }),
});

export const stopOrderWrite = defineWrite({
  kind: 'stopOrder',
  schema: stopOrderSchema.extend({
    routeId: z.string(),
    routeName: z.string(),
  }),
  getOrderingKey: () => ROUTES_ORDERING_KEY,
  buildRequest: ({ payload }) => ({
    method: 'PUT',
    path: `/routes/${payload.routeId}/stop-order`,
    body: { stopIds: payload.stopIds },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'swap-vertical',
    title: t('routes.reorder.saved'),
    detail: payload.routeName,
  }),
});

const STOP_UPDATE_ICONS = {
  arrived: 'map-marker-check',
  done: 'check',
  skipped: 'debug-step-over',
} as const;

export const stopUpdateWrite = defineWrite({
  kind: 'stopUpdate',
  schema: z.object({
    stopId: z.string(),
    stopName: z.string(),
    update: stopUpdateSchema,
  }),
  getOrderingKey: () => ROUTES_ORDERING_KEY,
  buildRequest: ({ payload }) => ({
    method: 'PATCH',
    path: `/stops/${payload.stopId}`,
    body: payload.update,
  }),
  getSummary: ({ payload }, t) => ({
    icon: STOP_UPDATE_ICONS[payload.update.status],
    title: t(`stops.statuses.${payload.update.status}`),
    detail: payload.stopName,
  }),
});

export const stopTaskWrite = defineWrite({
  kind: 'stopTask',
  schema: stopTaskUpdateSchema.extend({
    taskId: z.string(),
    taskText: z.string(),
  }),
  getOrderingKey: () => ROUTES_ORDERING_KEY,
  buildRequest: ({ payload }) => ({
    method: 'PATCH',
    path: `/stop-tasks/${payload.taskId}`,
    body: { doneAt: payload.doneAt },
  }),
  getSummary: ({ payload }, t) => ({
    icon: 'format-list-checks',
    title: payload.doneAt ? t('stops.tasks.ticked') : t('stops.tasks.reopened'),
    detail: payload.taskText,
  }),
});
