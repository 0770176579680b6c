import { sql } from 'kysely';
import { getDevFileStorageDirectory } from '../fileStorageDirectory';
import { buildSamplePdf } from '../seed/sampleFiles';
import type { DispatchCommand } from './DispatchCommand';
import { storeFile } from './storeFile';

export const PROOF_COMMANDS: DispatchCommand[] = [
  {
    name: 'route-file',
    usage: 'Attach a PDF to the active route, or else the next one',
    buttonLabel: 'Attach a route file',
    async runCommand(database, { companyId, vehicleId }) {
      const route = await database
        .selectFrom('routes')
        .select(['id', 'name'])
        .where('vehicle_id', '=', vehicleId)
        .where('status', 'in', ['active', 'assigned'])
        .orderBy('status')
        .orderBy('created_at')
        .executeTakeFirstOrThrow(
          () => new Error('The vehicle has no open route'),
        );
      const file = buildSamplePdf('Gate pass', [
        'Gate 3, ramp 12',
        'Show this at the gatehouse',
      ]);
      const storageKey = await storeFile(
        database,
        getDevFileStorageDirectory(),
        companyId,
        file,
      );
      await sql`insert into route_files (route_id, storage_key) values (${route.id}, ${storageKey})`.execute(
        database,
      );
      return `Attached "${file.fileName}" to the route "${route.name}"`;
    },
  },
  {
    name: 'proof',
    usage: 'Print the documents, scans and signatures that the driver sent',
    async runCommand(database, { companyId }) {
      const { rows } = await sql`
        select created_at as at, 'document' as kind, stop_name, type as detail, storage_key
        from documents where company_id = ${companyId}
        union all
        select scanned_at, 'scan', stop_name, value, null
        from scans where company_id = ${companyId}
        union all
        select signed_at, 'signature', stop_name, signer_name, storage_key
        from signatures where company_id = ${companyId}
        order by at`.execute(database);
      return rows;
    },
  },
];
