import type { ErrorBody } from '@/api/types';

/** Thrown by a route handler to answer with the server's error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: string, secondsRemaining?: number) {
    super(`Request rejected with code ${code}`);
    this.status = status;
    this.body = { code, message: this.message, secondsRemaining };
  }
}
