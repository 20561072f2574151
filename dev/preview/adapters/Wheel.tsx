import {
  useRef,
  type KeyboardEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';

interface Props {
  label: string;
  value: number;
  widthPx: number;
  /** `stepCount` is the row's signed distance from the selected row. */
  getRowText: (stepCount: number) => string;
  onStep: (stepCount: number) => void;
}

const ROW_HEIGHT_PX = 44;
const DRAG_THRESHOLD_PX = 6;
const ROW_OFFSETS = [-2, -1, 0, 1, 2];
const STEP_COUNT_BY_KEY: Record<string, number> = {
  ArrowUp: 1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
};

/** One column of WheelPicker. It responds to a press on a row, dragging, scrolling and the arrow keys. */
export function Wheel({
  label,
  value,
  widthPx,
  getRowText,
  onStep,
}: Props): ReactElement {
  const pendingScrollPx = useRef(0);
  const pointerPosition = useRef({ startY: 0, lastY: 0 });

  function scrollRows(distancePx: number): void {
    pendingScrollPx.current += distancePx;
    const stepCount = Math.round(pendingScrollPx.current / ROW_HEIGHT_PX);
    pendingScrollPx.current -= stepCount * ROW_HEIGHT_PX;
    if (stepCount !== 0) onStep(stepCount);
  }

  function handlePointerDown(event: PointerEvent): void {
    // The enclosing bottom sheet would otherwise follow the drag.
    event.stopPropagation();
    event.currentTarget.setPointerCapture(event.pointerId);
    pointerPosition.current = { startY: event.clientY, lastY: event.clientY };
    pendingScrollPx.current = 0;
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    scrollRows(pointerPosition.current.lastY - event.clientY);
    pointerPosition.current.lastY = event.clientY;
  }

  function handlePointerUp(event: PointerEvent): void {
    if (
      Math.abs(event.clientY - pointerPosition.current.startY) >
      DRAG_THRESHOLD_PX
    ) {
      return;
    }
    const { top, height } = event.currentTarget.getBoundingClientRect();
    scrollRows(event.clientY - top - height / 2);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const stepCount = STEP_COUNT_BY_KEY[event.key];
    if (stepCount === undefined) return;
    event.preventDefault();
    onStep(stepCount);
  }

  return (
    <div
      className="wheel"
      style={{ width: widthPx }}
      role="spinbutton"
      tabIndex={0}
      aria-label={label}
      aria-valuenow={value}
      aria-valuetext={getRowText(0)}
      onKeyDown={handleKeyDown}
      onPointerDownCapture={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onWheel={event => scrollRows(event.deltaY / 2)}
    >
      {ROW_OFFSETS.map(offset => (
        <div
          key={offset}
          data-distance={Math.abs(offset)}
          style={{ height: ROW_HEIGHT_PX }}
        >
          {getRowText(offset)}
        </div>
      ))}
    </div>
  );
}
