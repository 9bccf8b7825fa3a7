/** Hides the system bars until the returned function is called. `onExit` fires if the user exits through the system. */
export type EnterFullScreen = (onExit: () => void) => () => void;
