import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sharp from 'sharp';
import { importMedia } from '../../scripts/imports';
import { publish } from '../../scripts/publish';
import { curatorProject } from '../node/content/command';

const HEADER = 'site,kind,file or URL,author,licence,language,captions en,captions ko,description en';

export const createPicture = (width: number, height: number, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const createJpeg = (width = 900, height = 600, background?: string) =>
  createPicture(width, height, background).jpeg().toBuffer();

/** A project of invented sites whose media list and source files are in its content directory. */
export function createImportProject(siteCount = 1) {
  const project = curatorProject(siteCount);
  const listFile = join(project.contentDir, 'list.csv');
  const writeList = (rows: string[]) => project.write('list.csv', [HEADER, ...rows].join('\n'));
  return {
    ...project,
    listFile,
    writeList,
    importDirectory: join(project.contentDir, 'imported/place-0001'),
    async importRows(rows: string[], options = {}) {
      writeList(rows);
      const { outcomes, findings } = await importMedia(listFile, { contentDir: project.contentDir, ...options });
      const formatFinding = ({ line, message }) => `${line}: ${message}`;
      return {
        outcomes,
        problems: findings.problems.map(formatFinding),
        warnings: findings.warnings.map(formatFinding),
      };
    },
    async publishFirstSite() {
      const { catalogue } = await publish(project.options);
      return { site: catalogue.sites[0], media: catalogue.media };
    },
    resolvePublished: (mediaPath: string) => join(project.publishDir, mediaPath),
  };
}

const servers: ReturnType<typeof createServer>[] = [];
afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Listens on loopback until the test ends, and records each request's path. */
export async function startServer(listener: RequestListener) {
  const requestedPaths: string[] = [];
  const server = createServer(listener).on('request', ({ url }) => requestedPaths.push(url));
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requestedPaths };
}
