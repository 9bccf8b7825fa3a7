import { relative } from 'node:path';
import { counted } from './wording';

export type Place = { file: string; line?: number };
/** A problem stops a release; a warning does not. */
export type Finding = Place & { severity: 'problem' | 'warning'; message: string };

/** Gathers everything that is wrong, so that a curator sees it all in one run. */
export class Findings {
  private readonly found: Finding[] = [];

  problem = (place: Place, message: string) => void this.found.push({ ...place, severity: 'problem', message });
  warn = (place: Place, message: string) => void this.found.push({ ...place, severity: 'warning', message });

  get problems() {
    return this.sorted('problem');
  }

  get warnings() {
    return this.sorted('warning');
  }

  hasProblemIn(file: string) {
    return this.found.some((finding) => finding.severity === 'problem' && finding.file === file);
  }

  /** `outcome` tells the curator what did not happen because of the problems. */
  throwIfProblems(outcome: string) {
    if (this.problems.length > 0) throw new ContentError(this.problems, outcome);
  }

  private sorted(severity: Finding['severity']) {
    return this.found
      .filter((finding) => finding.severity === severity)
      .sort((a, b) => a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0));
  }
}

export function describePlace({ file, line }: Place): string {
  const nearby = relative('', file);
  return `${nearby.startsWith('..') ? file : nearby}${line ? `:${line}` : ''}`;
}

const describeFinding = (finding: Finding) =>
  `${describePlace(finding)}: ${finding.severity === 'warning' ? 'warning: ' : ''}${finding.message}`;

export function printFindings(findings: Finding[]) {
  for (const finding of findings) console.error(describeFinding(finding));
}

export class ContentError extends Error {
  readonly problems: Finding[];

  constructor(problems: Finding[], outcome: string) {
    super(`${problems.map(describeFinding).join('\n')}\n\n${counted(problems.length, 'problem')}. ${outcome}`);
    this.problems = problems;
  }
}
