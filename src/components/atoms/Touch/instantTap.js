// After a finger lifts, a browser plays hover, focus and mouse events before the click, which takes as long as the
// work of the tap itself. These handlers click at once, and leave anything but a plain tap to the browser.
const SLOP = 10;
const SCROLL_SETTLE_MS = 150;

let scrolledAt = -Infinity;
let start = null;

document.addEventListener("scroll", ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true, passive: true });

export const instantTap = {
  onTouchStart({ touches, timeStamp, currentTarget }) {
    // A touch that stops a gliding list is not a tap.
    const plain = touches.length === 1 && timeStamp - scrolledAt > SCROLL_SETTLE_MS;
    start = plain ? { x: touches[0].clientX, y: touches[0].clientY, timeStamp, button: currentTarget } : null;
  },

  onTouchEnd(event) {
    const { clientX, clientY } = event.changedTouches[0];
    const tapped =
      start?.button === event.currentTarget &&
      scrolledAt < start.timeStamp &&
      Math.hypot(clientX - start.x, clientY - start.y) < SLOP;
    start = null;
    // With the keyboard up, the browser's own click is what puts it away.
    if (!tapped || !event.cancelable || document.activeElement.tagName === "INPUT") return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
