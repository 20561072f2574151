import type { GalleryAdapter } from '../../../src/device/DeviceAdapters';
import type { DetectorScene } from '../../artwork/detectorSvg';
import {
  createDetectorJpeg,
  getDetectorImageUrl,
} from '../device/detectorPhoto';
import { deviceSettingsStore } from '../device/deviceStores';
import { showSystemDialog } from '../phone/systemDialog';

interface GalleryPhoto extends DetectorScene {
  label: string;
  ageMinutes: number;
}

function choosePhoto(): Promise<GalleryPhoto | null> {
  const readingMgL = deviceSettingsStore.getState().detectorReadingMgL;
  const photos: GalleryPhoto[] = [
    { label: '1 minute ago', ageMinutes: 1, readingMgL, tiltDegrees: 3 },
    { label: '2 hours ago', ageMinutes: 120, readingMgL: 0, tiltDegrees: -8 },
    { label: 'Yesterday', ageMinutes: 1440, readingMgL: 0, lighting: 'dusk' },
  ];
  return showSystemDialog<GalleryPhoto>(
    { title: 'Photos', layout: 'sheet' },
    close => (
      <>
        <div className="photo-grid">
          {photos.map(photo => (
            <button key={photo.label} onClick={() => close(photo)}>
              <img src={getDetectorImageUrl(photo)} alt="" />
              {photo.label}
            </button>
          ))}
        </div>
        <footer>
          <button onClick={() => close(null)}>Cancel</button>
        </footer>
      </>
    ),
  );
}

const temporaryPaths: string[] = [];

export const fakeGallery: GalleryAdapter = {
  async pickPhoto(options) {
    const photo = await choosePhoto();
    if (!photo) return { status: 'cancelled' };
    const temporaryPath = await createDetectorJpeg(photo, options);
    temporaryPaths.push(temporaryPath);
    return {
      status: 'picked',
      temporaryPath,
      capturedAt: new Date(Date.now() - photo.ageMinutes * 60_000),
    };
  },
  async deleteTemporaryFiles() {
    temporaryPaths.splice(0).forEach(path => URL.revokeObjectURL(path));
  },
};
