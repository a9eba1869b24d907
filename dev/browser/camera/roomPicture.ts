export const PICTURE_WIDTH = 640;
export const PICTURE_HEIGHT = 480;
export const DOG_WIDTH = 270;

const FLOOR_TOP = 300;
const DOG_TOP = 240;
const WALL_COLOR = '#C9CEDD';
const FLOOR_COLOR = '#A98F73';

export const DOG_BEHAVIORS = ['calm', 'barking', 'pacing'] as const;
export type DogBehavior = (typeof DOG_BEHAVIORS)[number];

export async function rasterizeSvg(svg: Element): Promise<HTMLImageElement> {
  const markup = new XMLSerializer().serializeToString(svg);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  return image;
}

export function drawRoom(
  canvas: HTMLCanvasElement,
  dogImage: HTMLImageElement,
  behavior: DogBehavior,
): void {
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('the canvas has no 2d context');
  }
  const offset = behavior === 'pacing' ? 150 * Math.sin(Date.now() / 1100) : 0;
  context.fillStyle = WALL_COLOR;
  context.fillRect(0, 0, PICTURE_WIDTH, FLOOR_TOP);
  context.fillStyle = FLOOR_COLOR;
  context.fillRect(0, FLOOR_TOP, PICTURE_WIDTH, PICTURE_HEIGHT - FLOOR_TOP);
  const left = (PICTURE_WIDTH - DOG_WIDTH) / 2 + offset;
  context.drawImage(dogImage, left, DOG_TOP);
}
