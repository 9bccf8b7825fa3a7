import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { bilingual, position } from '../formats/common';

const landmarksFile = z.array(
  z.strictObject({
    kind: z.enum(['town', 'peak', 'islet']),
    rank: z.literal([1, 2, 3]),
    name: bilingual,
    position,
  }),
);

export type Landmark = z.infer<typeof landmarksFile>[number];

export async function readLandmarks(contentDir: string): Promise<Landmark[]> {
  const file = path.join(contentDir, 'landmarks.yaml');
  const result = landmarksFile.safeParse(parse(await readFile(file, 'utf8')));
  if (!result.success) throw new Error(`${file}\n${z.prettifyError(result.error)}`);
  return result.data;
}
