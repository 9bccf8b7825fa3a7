import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { bilingual, position } from '../formats/common';

const label = z.strictObject({
  kind: z.enum(['town', 'peak', 'islet']),
  rank: z.literal([1, 2, 3]),
  name: bilingual,
  position,
});
const shore = z.strictObject({ kind: z.literal('shore'), name: z.string(), path: z.array(position).min(2) });
const landmarksFile = z.array(z.discriminatedUnion('kind', [label, shore]));

export type Label = z.infer<typeof label>;
export type Shore = z.infer<typeof shore>;

export async function readLandmarks(contentDir: string): Promise<{ labels: Label[]; shores: Shore[] }> {
  const file = path.join(contentDir, 'landmarks.yaml');
  const result = landmarksFile.safeParse(parse(await readFile(file, 'utf8')));
  if (!result.success) throw new Error(`${file}\n${z.prettifyError(result.error)}`);
  return {
    labels: result.data.filter((entry) => entry.kind !== 'shore'),
    shores: result.data.filter((entry) => entry.kind === 'shore'),
  };
}
