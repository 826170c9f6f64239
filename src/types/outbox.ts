import * as z from 'zod';

/** A message as it lies on the device. Later releases must still read this. */
export const heldMessage = z.object({
  clientId: z.string(),
  conversationId: z.string(),
  body: z.string(),
  attachment: z.object({ fileRef: z.string(), name: z.string() }).optional(),
  /** Its place in the queue. */
  order: z.number(),
  /** Why the server would not take it. It then waits for its writer to decide. */
  refusal: z.string().optional(),
});
export type HeldMessage = z.infer<typeof heldMessage>;

export type Draft = Pick<HeldMessage, 'conversationId' | 'body' | 'attachment'>;
