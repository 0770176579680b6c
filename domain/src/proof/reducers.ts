import { mapStop } from '../routes/reducers';
import type { Route, Stop, StopTask } from '../routes/schemas';
import {
  PROOF_PAGE_SIZE,
  type Document,
  type ProofTarget,
  type Scan,
  type Signature,
  type StopDocument,
  type StopLink,
  type StopScan,
  type StopTarget,
} from './schemas';

export type ProofKind = Exclude<StopTask['kind'], 'check'>;

/** Fixes the task beforehand, so that a run of scans or pages ticks only one. */
export function buildStopTarget(
  stop: Stop,
  kind: ProofKind,
  taskId = findProofTask(stop.tasks, kind)?.id,
): StopTarget {
  return {
    stopId: stop.id,
    routeId: stop.routeId,
    stopName: stop.name,
    taskId,
  };
}

export function getStopProof(stop: Stop, kind: ProofKind): { id: string }[] {
  return stop[`${kind}s`];
}

/** Returns the open task that proof of `kind` ticks: the one named, or else the first. */
export function findProofTask<Task extends Omit<StopTask, 'text'>>(
  tasks: Task[],
  kind: ProofKind,
  taskId?: string | null,
): Task | undefined {
  return tasks.find(
    task =>
      task.kind === kind && !task.doneAt && (!taskId || task.id === taskId),
  );
}

export function toStopLink(target: ProofTarget): StopLink {
  const { stopId = null, routeId = null, stopName = null } = target;
  return { stopId, routeId, stopName };
}

export function applyStopDocument(
  routes: Route[],
  target: ProofTarget,
  document: StopDocument,
): Route[] {
  if (!target.stopId) {
    return routes;
  }
  return mapStop(routes, target.stopId, stop =>
    hasRecord(stop.documents, document.id)
      ? { ...stop, documents: fillStorageKey(stop.documents, document) }
      : {
          ...tickTask(stop, target, 'document', document.createdAt),
          documents: [...stop.documents, document],
        },
  );
}

export function applyStopScan(
  routes: Route[],
  target: ProofTarget,
  scan: StopScan,
): Route[] {
  return mapTargetStop(routes, target, 'scan', scan.id, stop => ({
    ...tickTask(stop, target, 'scan', scan.scannedAt),
    scans: [...stop.scans, scan],
  }));
}

export function applyStopSignature(
  routes: Route[],
  target: ProofTarget,
  signature: Signature,
): Route[] {
  return mapTargetStop(routes, target, 'signature', signature.id, stop => ({
    ...tickTask(stop, target, 'signature', signature.signedAt),
    signatures: [...stop.signatures, signature],
  }));
}

export function addDocument(
  documents: Document[],
  document: Document,
): Document[] {
  return hasRecord(documents, document.id)
    ? fillStorageKey(documents, document)
    : [document, ...documents];
}

/** Adds a scan to the recent ones, newest first, and keeps one page of them. */
export function addScan(scans: Scan[], scan: Scan): Scan[] {
  return hasRecord(scans, scan.id)
    ? scans
    : [scan, ...scans.slice(0, PROOF_PAGE_SIZE - 1)];
}

/** Sorts the newest document first, with its pages in order. */
export function sortDocuments<Page extends StopDocument>(
  pages: Page[],
): Page[] {
  return [...pages].sort(
    (a, b) =>
      Date.parse(b.createdAt) - Date.parse(a.createdAt) ||
      a.pageNumber - b.pageNumber,
  );
}

/** Leaves a stop that already has the record unchanged, so that a replay ticks no second task. */
function mapTargetStop(
  routes: Route[],
  { stopId }: ProofTarget,
  kind: ProofKind,
  recordId: string,
  addRecord: (stop: Stop) => Stop,
): Route[] {
  if (!stopId) {
    return routes;
  }
  return mapStop(routes, stopId, stop =>
    hasRecord(getStopProof(stop, kind), recordId) ? stop : addRecord(stop),
  );
}

function tickTask(
  stop: Stop,
  { taskId }: ProofTarget,
  kind: ProofKind,
  doneAt: string,
): Stop {
  const provenTask = findProofTask(stop.tasks, kind, taskId);
  return {
    ...stop,
    tasks: stop.tasks.map(task =>
      task === provenTask ? { ...task, doneAt } : task,
    ),
  };
}

/** A page is first added without a storage key, which it gets with its upload. */
function fillStorageKey<Page extends StopDocument>(
  pages: Page[],
  { id, storageKey }: StopDocument,
): Page[] {
  return pages.map(page =>
    page.id === id && storageKey ? { ...page, storageKey } : page,
  );
}

function hasRecord(records: { id: string }[], id: string): boolean {
  return records.some(record => record.id === id);
}
