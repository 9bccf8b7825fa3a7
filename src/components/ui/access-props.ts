import { Platform } from 'react-native';

/** Lets a browser's keyboard scroll an area that holds no control. On Android it would add an empty TalkBack stop. */
export const KEYBOARD_SCROLLS = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

/** Makes a phone's screen reader take a group of texts as one stop. */
export const READ_TOGETHER = Platform.OS === 'web' ? {} : { accessible: true };

/** Handles VoiceOver's escape gesture. Without `collapsable: false`, Fabric flattens the view and drops the handler. */
export const getEscapeProps = (onEscape: () => void) => ({ collapsable: false, onAccessibilityEscape: onEscape });

/** React Native maps `tab` to no trait on iOS, where VoiceOver would read it as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/**
 * For labels that must share one line: the system's largest font sizes shrink to fit, and are never cut. iOS does not
 * scale a fixed `lineHeight`, so a frame rounded to just below it would shrink the font to 4 pt.
 */
export const SHRINKS_TO_FIT =
  Platform.OS === 'web' ? {} : { numberOfLines: 1, adjustsFontSizeToFit: true, lineHeight: undefined };
