import type { Generated } from 'kysely';

export interface AccountTables {
  companies: {
    id: Generated<string>;
    code: string;
    name: string;
    time_zone: Generated<string>;
  };
  auth_users: {
    id: Generated<string>;
    company_id: string;
    username: string;
    password_hash: string;
  };
  drivers: {
    id: Generated<string>;
    company_id: string;
    name: string;
    auth_user_id: string | null;
    auto_login: Generated<boolean>;
  };
  vehicles: {
    id: Generated<string>;
    company_id: string;
    plate: string;
    current_driver_id: string | null;
    co_driver_id: string | null;
  };
  vehicle_assignments: {
    id: Generated<string>;
    vehicle_id: string;
    driver_id: string;
    start_at: Generated<string>;
    end_at: string | null;
  };
  sessions: {
    id: Generated<string>;
    auth_user_id: string;
    session_token_hash: string;
    session_expires_at: string;
    refresh_token_hash: string;
    refresh_expires_at: string;
    created_at: Generated<string>;
  };
  login_attempts: {
    account_hash: string;
    attempt_count: Generated<number>;
    window_start_at: Generated<string>;
  };
  write_responses: {
    driver_id: string;
    idempotency_key: string;
    url: string;
    response: unknown;
    applied_at: Generated<string>;
  };
  api_keys: {
    id: Generated<string>;
    company_id: string;
    key_hash: string;
    created_at: Generated<string>;
  };
}
