export type Bytes = Uint8Array<ArrayBuffer>;

/** A flat folder on the device. The system may empty it at any time. */
export type MediaFiles = {
  names(): Promise<string[]>;
  /** Undefined when the file is not there. */
  open(name: string): Promise<{ uri: string; bytes: number; text(): Promise<string> } | undefined>;
  /** The file appears under its name whole, or not at all. */
  write(name: string, body: Bytes, type: string): Promise<void>;
  remove(name: string): Promise<void>;
};

export type Downloaded = { body: Bytes; type: string; sha256: string };

/** Rejects with a `RefusedError` where a fresh signed URL might help. */
export type Download = (url: string, options: { maxBytes: number; signal?: AbortSignal }) => Promise<Downloaded>;

export class RefusedError extends Error {}
