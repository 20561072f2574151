import { createEllipsePath, type Shape, type VideoScene } from './videoScenes';

const NECK_PIVOT = { x: 225, y: 440 };
const BLINK_INTERVAL_SECONDS = 3.4;
const BLINK_DURATION_SECONDS = 0.14;

function drawShapes(
  context: CanvasRenderingContext2D,
  shapes: Shape[],
  transform = new DOMMatrix(),
): void {
  context.setTransform(transform);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const [path, color, strokeWidth] of shapes) {
    if (strokeWidth) {
      context.strokeStyle = color;
      context.lineWidth = strokeWidth;
      context.stroke(new Path2D(path));
    } else {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
  }
}

function createExpression(timeSeconds: number): Shape[] {
  const isBlinking =
    timeSeconds % BLINK_INTERVAL_SECONDS < BLINK_DURATION_SECONDS;
  const isSpeaking = Math.sin(timeSeconds * 1.1) > 0;
  const eyeRadiusY = isBlinking ? 1.5 : 9;
  const mouthDepth = isSpeaking ? 26 + 8 * Math.sin(timeSeconds * 13) : 22;
  return [
    [createEllipsePath(193, 352, 7, eyeRadiusY), '#2A2020'],
    [createEllipsePath(257, 352, 7, eyeRadiusY), '#2A2020'],
    [`M203 399q22 4 44 0q-22 ${mouthDepth + 8} -44 0z`, '#A8433F'],
    ['M207 400q18 3 36 0q-18 12-36 0z', '#FFFFFF'],
  ];
}

/** Draws `scene` at `timeSeconds`. Its person breathes, blinks, speaks and tilts the head. */
export function drawVideoFrame(
  context: CanvasRenderingContext2D,
  { background, person }: VideoScene,
  timeSeconds: number,
): void {
  drawShapes(context, background);
  if (!person) return;

  const bodyTransform = new DOMMatrix().translate(
    3 * Math.sin(timeSeconds * 0.6),
    3 + 2 * Math.sin(timeSeconds * 1.7),
  );
  const headTransform = bodyTransform
    .translate(NECK_PIVOT.x, NECK_PIVOT.y)
    .rotate(3 * Math.sin(timeSeconds * 0.9))
    .translate(-NECK_PIVOT.x, -NECK_PIVOT.y);
  drawShapes(context, person.backHair, headTransform);
  drawShapes(context, person.body, bodyTransform);
  drawShapes(
    context,
    [...person.head, ...createExpression(timeSeconds)],
    headTransform,
  );
}
