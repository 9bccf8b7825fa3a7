import { Platform } from 'react-native';

/** Lets a browser's keyboard scroll an area that holds no control. On Android it would add an empty TalkBack stop. */
export const KEYBOARD_SCROLLS = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

/** Makes a phone's screen reader take a group of texts as one stop. */
export const READ_TOGETHER = Platform.OS === 'web' ? {} : { accessible: true };
