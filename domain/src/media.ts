import * as z from 'zod';
import { endpoint } from './endpoint';

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_PDF_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_SIDE = 1600;

const FILE_NAME = '[0-9a-f-]{36}\\.(jpg|pdf)';
const UNKNOWN = 'Use a path that an upload returned.';

export const mediaPath = z.string().regex(new RegExp(`^/media/${FILE_NAME}$`), UNKNOWN);
export const isPdf = (path: string): boolean => /\.pdf$/i.test(path);
export const photoPath = mediaPath.refine((path) => !isPdf(path), 'Use a photo here, not a PDF.');

export const mediaEndpoints = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo (JPEG, PNG or WebP, up to 2 MB) or a PDF (up to 10 MB) as the field `file`',
    consumes: 'multipart/form-data',
    response: z.object({ path: mediaPath }),
    creates: true,
  }),
  download: endpoint({
    method: 'GET',
    path: '/media/:name',
    summary: 'Download a file. It is exactly as private as the records that use it',
    params: z.object({ name: z.string().regex(new RegExp(`^${FILE_NAME}$`), UNKNOWN) }),
    query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
    produces: 'application/octet-stream',
  }),
};
