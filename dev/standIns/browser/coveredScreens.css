/*
 * A phone keeps a covered screen laid out, but the router's web stack sets `display: none`. The
 * route list would then measure its rows as 0 high, render all of them and lose its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
