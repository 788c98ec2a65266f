import { useMissingTopic } from '../useMissingTopic';
import { useRecoveredPhoto } from '../usePhotoPicker';
import { COVER_PHOTO } from './coverPhoto';

export { useIsPickingPhoto as useIsPickingCover } from '../usePhotoPicker';

export function useRecoveredCover(): void {
  useRecoveredPhoto(COVER_PHOTO, !useMissingTopic(['flows']));
}
