/** In a browser, pressing a control would take the focus, and with it the keyboard, from a field. */
export const KEEPS_FOCUS = {
  onMouseDown: (event: { preventDefault(): void }) => event.preventDefault(),
};
