/** Offers text to other apps, or copies it where the device has no share sheet. Closing the sheet is no failure. */
export type ShareText = (text: string) => Promise<'offered' | 'copied'>;
