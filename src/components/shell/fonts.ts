/** Phones have the fonts built in, through the expo-font plugin in app.config.ts. */
export function loadFonts(): void {}
