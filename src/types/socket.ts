import type { Message, NewMessage, Step } from './chat';
import type { FieldError } from './contract';
import type { JobNews } from './feed';
import type { Tag } from './tags';

export const socketPath = '/socket';

export const closeCodes = {
  goingAway: 1001,
  tooManyFrames: 1008,
  /** Frames may have been missed or not stored: connect again, catch up and resend. */
  tryAgain: 1013,
  accessEnded: 4401,
} as const;

export type ClientFrame = ({ type: 'message.send' } & NewMessage) | { type: 'ping' };

export type ServerFrame =
  | { type: 'message.new'; message: Message }
  /** `status` is what HTTP would have answered. */
  | { type: 'error'; clientId?: string; status: number; detail: string; errors?: FieldError[] }
  | { type: 'pong' }
  // The rest go only to a socket opened with `?frames=all`.
  | { type: 'step.new'; step: Step }
  | { type: 'conversation.read' }
  | { type: 'refresh'; tags: Tag[] }
  | { type: 'jobs.changed'; jobs: JobNews[] };
