import { DatabaseError } from 'pg';

const SQL_STATES = {
  invalid_parameter_value: '22023',
  lock_not_available: '55P03',
};

export function hasSqlState(
  error: unknown,
  conditionName: keyof typeof SQL_STATES,
): boolean {
  return (
    error instanceof DatabaseError && error.code === SQL_STATES[conditionName]
  );
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}
