import type { Thumbnails } from '../../src/services/media';

function captureFrame(video: HTMLVideoElement): string {
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

export const browserThumbnails: Thumbnails = {
  createThumbnail: ({ videoUrl, positionSec }) =>
    new Promise((resolve, reject) => {
      const video = document.createElement('video');
      video.onloadeddata = () => {
        video.currentTime = positionSec;
      };
      video.onseeked = () => resolve(captureFrame(video));
      video.onerror = () => reject(new Error(`cannot decode ${videoUrl}`));
      video.preload = 'auto';
      video.src = videoUrl;
    }),
};
