const MAX_TAP_DISTANCE = 10;

/** A browser sends a click at the end of a mouse drag; on a phone, a swipe presses nothing. */
export function ignoreClicksAfterDrag(): void {
  let start = { x: 0, y: 0 };
  document.addEventListener(
    'pointerdown',
    ({ x, y }) => {
      start = { x, y };
    },
    { capture: true },
  );
  document.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (
        isFromPointer &&
        Math.hypot(event.x - start.x, event.y - start.y) > MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
