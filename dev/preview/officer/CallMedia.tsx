import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { PageMessage } from '../../../server/video-page/src/hostBridge';
import { VIDEO_SCENES } from '../../artwork/videoScenes';
import type { OfficerRollCall } from '../../OfficerClient';
import { useStoredState } from '../shared/storedState';
import { createSyntheticStream } from '../videoCall/syntheticStream';
import { VideoPageFrame } from '../videoCall/VideoPageFrame';
import { formatEnumValue } from './labels';
import type { WithOfficer } from './officerQueries';
import { officerSettingsStore } from './officerSettingsStore';

async function fetchMediaUrls({
  id,
  officer,
}: WithOfficer<OfficerRollCall>): Promise<{
  videoPageUrl: string;
  photoUrl: string;
}> {
  // Joining again only returns the video session.
  const { videoSession, photoKey } = await officer.joinRollCall(id);
  if (!videoSession || !photoKey) {
    throw new Error(`rollCallId=${id} has no videoSession or photoKey`);
  }
  return {
    videoPageUrl: `${videoSession.url}#token=${videoSession.token}&lang=en&selfViewTop=16`,
    photoUrl: URL.createObjectURL(await officer.downloadPhoto(photoKey)),
  };
}

/** The officer's copy of the video page, beside the detector photo. */
export function CallMedia({
  rollCall,
}: {
  rollCall: WithOfficer<OfficerRollCall>;
}): ReactElement {
  const { isWebcamEnabled } = useStoredState(officerSettingsStore);
  const [videoError, setVideoError] = useState<string | null>(null);
  const { data: urls, error } = useQuery({
    queryKey: ['callMedia', rollCall.id],
    queryFn: () => fetchMediaUrls(rollCall),
    staleTime: 'static',
    refetchInterval: false,
  });
  const errorMessage = error?.message ?? videoError;

  function handleDocumentStart(pageWindow: typeof window): void {
    setVideoError(null);
    if (isWebcamEnabled) return;
    pageWindow.navigator.mediaDevices.getUserMedia = async (constraints = {}) =>
      createSyntheticStream(pageWindow, VIDEO_SCENES.officer, constraints);
  }

  function handleMessage(json: string): void {
    const message = JSON.parse(json) as PageMessage;
    if (message.type === 'error') {
      setVideoError(formatEnumValue(message.reason));
    }
  }

  return (
    <div className="call-media">
      <div className="call-video">
        {urls && (
          <VideoPageFrame
            key={String(isWebcamEnabled)}
            url={urls.videoPageUrl}
            title="Officer's video"
            onDocumentStart={handleDocumentStart}
            onMessage={handleMessage}
            onError={() => setVideoError('The video page did not load.')}
          />
        )}
      </div>
      {urls && <img src={urls.photoUrl} alt="Detector" />}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </div>
  );
}
