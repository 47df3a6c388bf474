/** A phone asks through the system's own alert, so it has nothing to draw. */
export const ConfirmDialog = () => null;
