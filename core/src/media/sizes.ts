/** The pixel widths at which the server keeps resized copies of an image. */
export const IMAGE_WIDTHS = [160, 320, 480, 640, 828, 1080, 1440];

export interface Size {
  width: number;
  height: number;
}

/** Returns the smallest kept width that covers `widthPx`, or undefined for the full-size image. */
export function selectImageWidth(widthPx: number): number | undefined {
  return IMAGE_WIDTHS.find((width) => width >= widthPx);
}

/** Scales `size` up or down to fit inside `bounds`, keeping its aspect ratio. */
export function fitInside(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Scales `size` down until its long edge is at most `maxEdge`. */
export function shrinkToEdge({ width, height }: Size, maxEdge: number): Size {
  const bounds = { width: Math.min(width, maxEdge), height: Math.min(height, maxEdge) };
  return fitInside({ width, height }, bounds);
}
