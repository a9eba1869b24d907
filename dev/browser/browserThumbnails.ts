// PLACEHOLDER
import type { Thumbnails } from '../../src/services/media';

export const browserThumbnails: Thumbnails = {};
