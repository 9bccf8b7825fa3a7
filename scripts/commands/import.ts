import { Command } from 'commander';
import { createInterface } from 'node:readline/promises';
import { counted } from '../content/wording';
import { contentOption } from './options';

async function confirm(question: string): Promise<boolean> {
  if (!process.stdin.isTTY) return false;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question(`${question} [y/N] `).catch(() => '');
  terminal.close();
  // ㅛ is the Y key while a Korean keyboard is on.
  return /^(y|yes|ㅛ|예|네)$/i.test(answer.trim());
}

export const importCommand = new Command('import')
  .description('take an edited spreadsheet back, showing the changes first')
  .argument('<file>', '.xlsx, or CSV or text as Excel or Google Sheets saves it')
  .option('-y, --yes', 'save the changes without asking')
  .addOption(contentOption)
  .action(async (file: string, options: { content: string; yes?: boolean }) => {
    const { applyImport, describeChange, planImport } = await import('../sheet/import');
    const plan = await planImport(options.content, file);
    if (plan.changes.length === 0) return console.log('The spreadsheet changes nothing.');

    console.log(`${plan.changes.map(describeChange).join('\n')}\n`);
    const summary = `${counted(plan.changes.length, 'change')} to ${counted(plan.edits.length, 'site')}`;
    if (!options.yes && !(await confirm(`Save ${summary}?`))) {
      return console.log(`No file was changed. To save ${summary} without being asked, add --yes.`);
    }
    applyImport(plan);
    console.log(`Saved ${summary}. To send this to travellers: npm run content -- publish`);
  });
