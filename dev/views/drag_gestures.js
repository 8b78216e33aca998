const MAX_TAP_DISTANCE = 12;

/** A browser clicks the element under a finished mouse drag. A phone does not. */
export function suppressClicksAfterDrags() {
  let startX = 0;
  document.addEventListener(
    'pointerdown',
    event => {
      startX = event.clientX;
    },
    {capture: true},
  );
  document.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}

/** Returns whether a drag from `element` belongs to a text input or a sideways scroller in `container`. */
export function isDragHandledWithin(container, element) {
  for (
    let node = element;
    node && node !== container;
    node = node.parentElement
  ) {
    const isScroller =
      node.scrollWidth > node.clientWidth &&
      ['auto', 'scroll'].includes(getComputedStyle(node).overflowX);
    if (isScroller || node.matches('input, textarea')) {
      return true;
    }
  }
  return !container.contains(element);
}
