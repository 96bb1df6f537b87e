import type { ApiClient } from './client';
import { requestJson } from './http';
import type { OpPayloads, RevisionResult } from './types';

interface OpRequest {
  id: string;
  kind: keyof OpPayloads;
  payload: OpPayloads[keyof OpPayloads];
}

export async function postOp(api: ApiClient, op: OpRequest): Promise<void> {
  await requestJson<RevisionResult>(
    api.http,
    { method: 'POST', url: '/ops', data: op },
    'revision',
  );
}
