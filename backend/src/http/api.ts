import { idSchema } from '@kilopost/domain';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify instance that infers request types from zod schemas. */
export type Api = Parameters<FastifyPluginCallbackZod>[0];

export const idParamsSchema = z.object({ id: idSchema });
