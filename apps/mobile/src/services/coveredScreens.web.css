/*
 * The navigator hides a covered screen with `display: none`. FlashList then measures every card as
 * zero high, mounts them all and loses its place, so the screen keeps its layout, as on a phone.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
