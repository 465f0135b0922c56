import { serverUrl } from '@/services/serverUrl';

export type PictureSize = 'card' | 'full';

export const pictureUrl = (path: string, size: PictureSize): string =>
  `${serverUrl}${path}${size === 'card' ? '?size=card' : ''}`;
