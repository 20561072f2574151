import { type Draft, isPhotoStale } from '../../domain/draft';
import { photoDiscarded, readingEdited } from '../../store/draftSlice';
import { useAppDispatch } from '../../store/hooks';

/** Returns Retake's handler. Replacing a stale or lost photo means a new test, so it clears the reading. */
export function useDiscardPhoto({ photo }: Draft): () => void {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(photoDiscarded());
    if (!photo || isPhotoStale(photo, Date.now())) dispatch(readingEdited(''));
  };
}
