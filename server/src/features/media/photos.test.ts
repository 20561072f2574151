import { FSDriver } from 'flydrive/drivers/fs';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createJpeg } from '../../../test/factories.js';
import { createScenario, type Scenario } from '../../../test/scenario.js';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp();
let scenario: Scenario;
let rollCallId: string;

beforeEach(async () => {
  scenario = await createScenario(app);
  rollCallId = (await scenario.saveDraft()).body.id;
});

async function getStoredMetadata(photo: Buffer) {
  const { photoKey } = (await scenario.uploadPhoto(rollCallId, { photo })).body;
  const { body } = await scenario.driver.api.sendRequest<Buffer>(
    'get',
    `/media/${photoKey}`,
  );
  return sharp(body).metadata();
}

describe('processing', () => {
  it('applies the EXIF orientation', async () => {
    const photo = await sharp(await createJpeg(64, 48))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect(await getStoredMetadata(photo)).toMatchObject({
      format: 'jpeg',
      width: 48,
      height: 64,
    });
  });

  it('strips the EXIF location', async () => {
    const photo = await sharp(await createJpeg())
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 37/1 0/1' } })
      .toBuffer();

    expect(await getStoredMetadata(photo)).not.toHaveProperty('exif');
  });

  it('scales the longer edge down to 1280 pixels', async () => {
    expect(await getStoredMetadata(await createJpeg(2560, 100))).toMatchObject({
      width: 1280,
      height: 50,
    });
  });
});

describe('validation', () => {
  it.each<[string, (jpeg: Buffer) => Buffer | Promise<Buffer>]>([
    ['a truncated JPEG', jpeg => jpeg.subarray(0, jpeg.length / 2)],
    ['a JPEG signature alone', jpeg => jpeg.subarray(0, 3)],
    ['a PNG', jpeg => sharp(jpeg).png().toBuffer()],
    ['text', () => Buffer.from('not an image')],
  ])('refuses %s', async (_description, convertJpeg) => {
    const photo = await convertJpeg(await createJpeg());

    expect(await scenario.uploadPhoto(rollCallId, { photo })).toMatchObject({
      status: 400,
      body: { code: 'photo_invalid' },
    });
  });

  it('refuses a file above 15 MB', async () => {
    const photo = Buffer.alloc(15 * 1024 * 1024 + 1);

    expect(await scenario.uploadPhoto(rollCallId, { photo })).toMatchObject({
      status: 413,
      body: { code: 'photo_too_large' },
    });
  });

  it('refuses a frame header above 64 megapixels', async () => {
    const photo = await createJpeg();
    const frameOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt16BE(8001, frameOffset + 5);
    photo.writeUInt16BE(8000, frameOffset + 7);

    expect((await scenario.uploadPhoto(rollCallId, { photo })).body.code).toBe(
      'photo_too_large',
    );
  });

  it('names a missing photo field', async () => {
    expect(
      (await scenario.driver.api.post(`/rollcalls/${rollCallId}/photo`)).body
        .fieldErrors,
    ).toHaveProperty('photo');
  });

  it('refuses a truncated multipart body', async () => {
    const response = await scenario.driver.api.sendRequest(
      'post',
      `/rollcalls/${rollCallId}/photo`,
      request =>
        request
          .type('multipart/form-data; boundary=x')
          .send(
            '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
          ),
    );

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'malformed_request' },
    });
  });

  it('refuses a gallery photo that the company forbids', async () => {
    expect(
      (await scenario.uploadPhoto(rollCallId, { photoSource: 'gallery' })).body
        .code,
    ).toBe('gallery_photo_not_allowed');
  });
});

describe('after queueing', () => {
  it('returns the same photoKey for a repeated upload', async () => {
    const photo = await createJpeg();
    const { body } = await scenario.uploadPhoto(rollCallId, { photo });
    await scenario.queueRollCall(rollCallId);

    expect(await scenario.uploadPhoto(rollCallId, { photo })).toMatchObject({
      status: 200,
      body,
    });
  });

  it('refuses a different photo', async () => {
    const { id } = await scenario.createQueuedRollCall();

    expect((await scenario.uploadPhoto(id)).body.code).toBe(
      'roll_call_not_draft',
    );
  });

  it('serves the photo to officers', async () => {
    const { photoKey } = await scenario.createQueuedRollCall();

    expect(
      await scenario.officer.api.get(`/officer/media/${photoKey}`),
    ).toMatchObject({ status: 200, headers: { 'content-type': 'image/jpeg' } });
  });
});

it("hides a draft's photo from officers", async () => {
  const { photoKey } = await scenario.createDraftWithPhoto();

  expect(
    await scenario.officer.api.get(`/officer/media/${photoKey}`),
  ).toMatchObject({ status: 404 });
});

describe('a full disk', () => {
  function failNextWrite() {
    const error = Object.assign(
      new Error('ENOSPC: no space left on device, write'),
      { code: 'ENOSPC' },
    );
    vi.spyOn(FSDriver.prototype, 'put').mockRejectedValueOnce(error);
  }

  it('is reported as unavailable storage', async () => {
    failNextWrite();

    expect(await scenario.uploadPhoto(rollCallId)).toMatchObject({
      status: 503,
      body: { code: 'storage_unavailable' },
    });
  });

  it('leaves the draft with its previous photo', async () => {
    const { photoKey } = (await scenario.uploadPhoto(rollCallId)).body;
    failNextWrite();

    await scenario.uploadPhoto(rollCallId);

    expect(await scenario.getRollCall(rollCallId)).toMatchObject({
      status: 'draft',
      photoKey,
    });
  });

  it('does not prevent a retry of the same photo', async () => {
    const photo = await createJpeg(64, 48);
    failNextWrite();
    await scenario.uploadPhoto(rollCallId, { photo });

    expect(await getStoredMetadata(photo)).toMatchObject({
      width: 64,
      height: 48,
    });
  });
});
