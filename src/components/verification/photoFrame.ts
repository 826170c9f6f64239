import { radius } from '../theme/tokens';

/** The camera's picture and the photo taken from it fill the same box. */
export const photoFrame = {
  width: '100%',
  aspectRatio: 1,
  overflow: 'hidden',
  borderRadius: radius.control,
  backgroundColor: 'black',
} as const;
