import type { NextFunction, Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { photoSourceEnum } from '../../db/schema.js';
import { AppError } from '../../http/appError.js';
import { withMessage } from '../../http/fieldMessages.js';
import { instantInputSchema } from '../../http/schemas.js';
import { SERVER_LIMITS } from '../../limits.js';

export const photoFormSchema = z.object({
  photo: z
    .custom<Buffer>(value => Buffer.isBuffer(value), withMessage('required'))
    .meta({ type: 'string', format: 'binary', contentMediaType: 'image/jpeg' }),
  photoSource: z.enum(photoSourceEnum.enumValues),
  capturedAt: instantInputSchema,
});

export type PhotoForm = z.output<typeof photoFormSchema>;

const parseMultipartBody = multer({
  limits: {
    fileSize: SERVER_LIMITS.photoMaxBytes,
    files: 1,
    fields: 8,
    fieldSize: 1024,
  },
}).single('photo');

/** Puts the text fields and the photo's bytes into request.body. */
export function parsePhotoForm(
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  parseMultipartBody(request, response, (error: unknown) => {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(
        new AppError(
          'photo_too_large',
          `The photo exceeds photoMaxBytes=${SERVER_LIMITS.photoMaxBytes}`,
        ),
      );
    } else if (error) {
      next(
        new AppError('malformed_request', 'Multipart parsing failed', {
          cause: error,
        }),
      );
    } else {
      request.body = {
        ...(request.body as object),
        photo: request.file?.buffer,
      };
      next();
    }
  });
}
