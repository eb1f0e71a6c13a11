export interface Size {
  width: number;
  height: number;
}

/** The origin is the top left corner, and `y` increases downward. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Returns the largest rectangle with the aspect ratio of `size`, centered in `frame`. */
export function fitRectangle(size: Size, frame: Rectangle): Rectangle {
  const scale = Math.min(frame.width / size.width, frame.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  };
}
