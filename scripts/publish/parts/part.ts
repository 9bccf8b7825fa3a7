import type { Site } from '../../../src/lib/catalogue';
import type { Findings } from '../../content/findings';
import type { Content, LoadedSite } from '../../content/load';

/** Bytes, or a file that is copied when the release is written and never held in memory. */
export type MediaSource = Buffer | { file: string };

export type MediaTools = {
  /** Adds `narration.m4a` to the release as `media/<site id>/narration.<hash>.m4a`, and gives that path. */
  add(name: string, source: MediaSource, credit?: string): Promise<string>;
  /** Keeps slow work between runs. `inputs` is any JSON that holds everything on which the result depends. */
  cached(inputs: unknown, make: () => Promise<Buffer>): Promise<Buffer>;
  /** `findings.problem({ file, line }, message)` stops the release, and `findings.warn` does not. */
  findings: Findings;
  /** All the content, for what lies outside the site's folder. It is the same object throughout a run. */
  content: Content;
};

/**
 * One kind of media. It gives the fields that it sets on the site's record, and `ko` is merged field by field. It runs
 * under `check` too, so it writes nothing but through its tools.
 */
export type MediaPart = (site: LoadedSite, tools: MediaTools) => Promise<Partial<Site>>;
