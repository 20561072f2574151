import { useEffect, useState } from 'react';

import type { CameraViewProps } from '../../../device/DeviceAdapters';
import { SECOND_MS } from '../../../domain/time';

/** A phone without a usable camera reports neither a start nor an error. */
const START_TIMEOUT_MS = 8 * SECOND_MS;

interface CameraStatus extends Pick<CameraViewProps, 'onStarted' | 'onError'> {
  status: 'starting' | 'running' | 'failed';
  hasTorch: boolean;
}

export function useCameraStatus(): CameraStatus {
  const [status, setStatus] = useState<CameraStatus['status']>('starting');
  const [hasTorch, setHasTorch] = useState(false);

  useEffect(() => {
    if (status !== 'starting') return;
    const timer = setTimeout(() => setStatus('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    hasTorch,
    onStarted: capabilities => {
      setHasTorch(capabilities.hasTorch);
      setStatus('running');
    },
    onError: () => setStatus('failed'),
  };
}
