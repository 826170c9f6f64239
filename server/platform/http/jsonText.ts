import type { FastifyReply } from 'fastify';

/** The JSON of a value, already written. Its writer answers for holding only the contract's fields. */
export type JsonText<Value> = string & { readonly holds?: Value };

/** What a read's handler returns to send such text as it is, past the response schema. */
export function sendJsonText<Value>(reply: FastifyReply, text: JsonText<Value>): Value {
  reply.type('application/json; charset=utf-8');
  return text as Value;
}
