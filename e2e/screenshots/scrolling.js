/** Scrolls the element of `locator` to the top of its page. */
export function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}
