/** The catalogue as last downloaded. A write that is cut short leaves the copy before it readable. */
export type CatalogueCopy = {
  /** The newest stored copy that `parse` accepts. */
  read<T>(parse: (text: string) => T | undefined): Promise<T | undefined>;
  write(text: string): Promise<void>;
};
