import type { DocumentType } from '@kilopost/domain';
import type { Generated } from 'kysely';

interface ProofColumns {
  id: Generated<string>;
  company_id: Generated<string | null>;
  stop_id: string | null;
  route_id: string | null;
  stop_name: string | null;
}

export interface ProofTables {
  files: {
    storage_key: string;
    company_id: string;
    uploader_id: string | null;
    upload_id: Generated<string>;
    file_name: string;
    mime: string;
    size_bytes: number;
    created_at: Generated<string>;
  };
  route_files: {
    id: Generated<string>;
    company_id: Generated<string>;
    route_id: string;
    file_name: Generated<string>;
    mime: Generated<string>;
    size_bytes: Generated<number>;
    storage_key: string;
  };
  documents: ProofColumns & {
    driver_id: string;
    type: Generated<DocumentType>;
    storage_key: string;
    upload_state: Generated<'queued' | 'uploading' | 'sent' | 'failed'>;
    page_number: Generated<number>;
    page_count: Generated<number>;
    created_at: Generated<string>;
  };
  scans: ProofColumns & {
    driver_id: string | null;
    value: string;
    symbology: string;
    scanned_at: Generated<string>;
    sent_at: Generated<string | null>;
  };
  signatures: ProofColumns & {
    driver_id: string | null;
    signer_name: string;
    remarks: string | null;
    svg_path: string;
    storage_key: string | null;
    signed_at: Generated<string>;
  };
}
