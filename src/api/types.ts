import type { components } from './schema';

type Schemas = components['schemas'];

export type Address = Schemas['AddressResponse'];
export type ClockEvent = Schemas['ClockEventResponse'];
export type Credentials = Schemas['LoginRequest'];
export type ErrorBody = Schemas['ErrorResponse'];
export type LineItem = Schemas['LineItemResponse'];
export type MessageChannel = Schemas['MessageChannel'];
export type MessageError = Schemas['MessageError'];
export type OrderDelta = Schemas['OrderDeltaResponse'];
export type OrderStatus = Schemas['OrderStatus'];
export type Ping = Schemas['PingRequest'];
export type PushMessage = Schemas['PushMessage'];
export type ReasonCode = Schemas['ReasonCode'];
export type RevisionResult = Schemas['RevisionResponse'];
export type ServerOrder = Schemas['OrderResponse'];
export type Session = Schemas['SessionResponse'];
export type ShiftChange = Schemas['ShiftRequest'];
export type Tenant = Schemas['TenantResponse'];
export type UploadResult = Schemas['MediaResponse'];
export type User = Schemas['UserResponse'];

export interface OpPayloads {
  clock: Schemas['ClockPayload'];
  markOnTruck: Schemas['MarkOnTruckPayload'];
  message: Schemas['MessagePayload'];
  note: Schemas['NotePayload'];
  outcome: Schemas['OutcomePayload'];
  photo: Schemas['PhotoPayload'];
  signature: Schemas['SignaturePayload'];
}
