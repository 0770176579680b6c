import type { Message } from '@kilopost/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MessageTables {
  messages: {
    id: Generated<string>;
    seq: GeneratedAlways<string>;
    company_id: Generated<string>;
    vehicle_id: string;
    driver_id: string | null;
    from_role: Generated<Message['fromRole']>;
    body: string;
    sent_at: Generated<string>;
    read_at: string | null;
    delivery_state: Generated<Message['deliveryState']>;
  };
  message_templates: {
    id: Generated<string>;
    company_id: string;
    seq: Generated<number>;
    body: string;
  };
}
