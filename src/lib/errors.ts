/** A rule refused the driver's action. `message` is shown to the driver. */
export class RuleError extends Error {}

/** The server refused a request with its own error body. Repeating the request does not help. */
export class RejectionError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly secondsRemaining: number | null = null,
  ) {
    super(`Request rejected with status ${status} and code ${code}`);
  }
}

export type TransientErrorCode =
  'timeout' | 'connection_lost' | 'server_error' | 'session_expired' | 'unexpected_response';

/** A request got no usable response. The server may or may not have applied it. */
export class TransientError extends Error {
  constructor(readonly code: TransientErrorCode) {
    super(`Request failed with ${code}`);
  }
}

/** A stored record exists, but it cannot be decrypted or has an unknown format. */
export class CorruptRecordError extends Error {}

/** Throws `disabledReason` as a RuleError unless it is null. */
export function assertAllowed(disabledReason: string | null): void {
  if (disabledReason !== null) throw new RuleError(disabledReason);
}

/** A `catch` handler for a request that is finished once the server has answered either way. */
export function ignoreRejection(error: unknown): void {
  if (!(error instanceof RejectionError)) throw error;
}
