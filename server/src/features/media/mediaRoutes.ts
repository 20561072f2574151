import { z } from 'zod';
import type { Access } from '../../http/authentication.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { readPhoto } from './photoDownload.js';
import { parsePhotoForm, photoFormSchema } from './photoForm.js';
import { uploadPhoto } from './photoUpload.js';

const photoReferenceSchema = z.object({
  photoKey: z.string().regex(/^[A-Za-z0-9._-]+$/),
});

function definePhotoDownloadRoute(
  access: Access,
  operationId: string,
  path: string,
): Route {
  return defineRoute(
    {
      operationId,
      summary: 'Download a detector photo',
      method: 'get',
      path,
      access,
      input: { params: photoReferenceSchema },
      output: { contentType: 'image/jpeg' },
      errors: ['storage_unavailable'],
    },
    async ({ context, principal, params, response }) => {
      const jpeg = await readPhoto(context, principal, params.photoKey);
      response.type('image/jpeg').send(jpeg);
    },
  );
}

export const mediaRoutes = [
  defineRoute(
    {
      operationId: 'uploadPhoto',
      summary: "Set or replace a draft's detector photo",
      method: 'post',
      path: '/rollcalls/{id}/photo',
      access: 'driver',
      input: { params: idParamsSchema, body: photoFormSchema },
      multipartParser: parsePhotoForm,
      output: photoReferenceSchema,
      errors: [
        'photo_invalid',
        'photo_too_large',
        'gallery_photo_not_allowed',
        'roll_call_not_draft',
        'storage_unavailable',
      ],
    },
    async ({ context, principal, params, body }) => ({
      photoKey: await uploadPhoto(
        context,
        principal.accountId,
        params.id,
        body,
      ),
    }),
  ),
  definePhotoDownloadRoute('driver', 'getPhoto', '/media/{photoKey}'),
  definePhotoDownloadRoute(
    'officer',
    'getCompanyPhoto',
    '/officer/media/{photoKey}',
  ),
];
