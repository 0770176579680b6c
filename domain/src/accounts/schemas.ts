import { z } from 'zod';
import { createTextSchema } from '../common';

export const MAX_LOGIN_NAME_LENGTH = 100;
export const MAX_PASSWORD_LENGTH = 200;

export const loginRequestSchema = z.object({
  companyCode: createTextSchema(MAX_LOGIN_NAME_LENGTH),
  username: createTextSchema(MAX_LOGIN_NAME_LENGTH),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  autoLogin: z.boolean().optional(),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: createTextSchema(200),
});

export const tokenPairSchema = z.object({
  sessionToken: z.string(),
  refreshToken: z.string(),
});
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const driverSchema = z.object({ id: z.string(), name: z.string() });
export type Driver = z.infer<typeof driverSchema>;

export const loginResponseSchema = tokenPairSchema.extend({
  driver: driverSchema,
});
export type LoginResponse = z.infer<typeof loginResponseSchema>;

const vehicleSchema = z.object({
  id: z.string(),
  plate: z.string(),
  currentDriverId: z.string().nullable(),
  coDriverId: z.string().nullable(),
});

/** The response of `GET /me`. */
export const profileSchema = z.object({
  driver: driverSchema.extend({ autoLogin: z.boolean() }),
  company: z.object({
    id: z.string(),
    code: z.string(),
    name: z.string(),
    timeZone: z.string(),
  }),
  vehicle: vehicleSchema.nullable(),
  crew: z.array(driverSchema),
  /** The company's quick replies. When empty, the app offers its own. */
  messageTemplates: z.array(z.string()),
});
export type Profile = z.infer<typeof profileSchema>;
