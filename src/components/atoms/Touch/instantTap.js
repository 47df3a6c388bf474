// After a finger lifts, a browser plays hover, focus and mouse events before the click, which takes as long as the
// work of the tap itself. These handlers click at once, and leave anything but a plain tap to the browser.
const SLOP = 10;
const SCROLL_SETTLE_MS = 150;

let lastScroll = null;
let start = null;

document.addEventListener("scroll", ({ target, timeStamp }) => (lastScroll = { target, timeStamp }), {
  capture: true,
  passive: true,
});

// A touch that stops a gliding list is not a tap on what is in it. One on Complete, outside the list, is.
const isGliding = ({ button, timeStamp }) =>
  lastScroll?.target.contains(button) && lastScroll.timeStamp > timeStamp - SCROLL_SETTLE_MS;

export const instantTap = {
  onTouchStart({ touches, timeStamp, currentTarget }) {
    start =
      touches.length === 1 ? { x: touches[0].clientX, y: touches[0].clientY, timeStamp, button: currentTarget } : null;
  },

  onTouchEnd(event) {
    const { clientX, clientY } = event.changedTouches[0];
    const tapped =
      start?.button === event.currentTarget &&
      !isGliding(start) &&
      Math.hypot(clientX - start.x, clientY - start.y) < SLOP;
    start = null;
    // With the keyboard up, the browser's own click is what puts it away.
    if (!tapped || !event.cancelable || document.activeElement.tagName === "INPUT") return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
