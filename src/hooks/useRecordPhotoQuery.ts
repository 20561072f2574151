import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorStatus } from '../api/errors';
import { MEMORY_ONLY } from '../api/queryClient';
import { QUERY_KEYS } from '../api/queryKeys';
import { loadRecordPhoto, type RecordPhoto } from '../services/recordPhotos';
import { useServices } from '../services/ServicesContext';

/** The query's data is the URI of the photo's local copy. */
export function useRecordPhotoQuery(
  photo: RecordPhoto,
): UseQueryResult<string> {
  const services = useServices();

  async function loadPhoto(): Promise<string> {
    try {
      return await loadRecordPhoto(services, photo);
    } catch (error) {
      // The download bypasses the HTTP client, which handles every other 401.
      if (hasErrorStatus(error, 401)) {
        await services.authService.expireAuthSession();
      }
      throw error;
    }
  }

  return useQuery({
    queryKey: [...QUERY_KEYS.recordPhoto, photo.photoKey],
    queryFn: loadPhoto,
    // A photo that was downloaded earlier also opens offline.
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    ...MEMORY_ONLY,
  });
}
