import type { PhotoSize, TimelinePhoto } from '@progress/api';
import type { ReactNode } from 'react';
import { routeAddress } from '../../api/callRoute';
import { dotted } from '../labels';

export interface ShownPhoto {
  id: string;
  sessionId: string;
  /** What it shows. */
  title: string;
  /** Drawn under the large picture. */
  details: ReactNode;
}

export const photoAddress = ({ id, sessionId }: Pick<ShownPhoto, 'id' | 'sessionId'>, size: PhotoSize) =>
  routeAddress('getPhoto', { params: { sessionId, photoId: id }, query: { size } });

export const titled = ({ id, sessionId, propertyCode, description }: TimelinePhoto) => ({
  id,
  sessionId,
  title: dotted(propertyCode, description),
});
