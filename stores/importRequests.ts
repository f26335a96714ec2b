import type { ImportRequest } from '@/services/library/readBankFile';

/** Route parameters must be serialisable, so the Import route carries an id into this map. */
const requestsById = new Map<number, ImportRequest>();
let lastImportId = 0;

export function registerImportRequest(request: ImportRequest): number {
  lastImportId += 1;
  requestsById.set(lastImportId, request);
  return lastImportId;
}

export function getImportRequest(importId: number): ImportRequest {
  const request = requestsById.get(importId);
  if (!request) throw new Error(`importId=${importId} is not registered`);
  return request;
}
