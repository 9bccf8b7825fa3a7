import { Command } from 'commander';
import { counted } from '../content/wording';

export const importSurveyCommand = new Command('import-survey')
  .description('turn a field survey into a draft route, and list by row what you must decide')
  .argument('<file>', "one of the province's surveys, as published or as Excel saves it")
  .option('--track <file>', "the survey's GPS track, which gives the bends between its points")
  .option('--output <folder>', 'where the draft is written; no file there is replaced', 'drafts')
  .action(async (surveyFile: string, options: { output: string; track?: string }) => {
    const { importSurvey } = await import('../survey');
    const { formatQuestions } = await import('../survey/format-draft');
    const drafts = await importSurvey(surveyFile, { outputDirectory: options.output, trackFile: options.track });

    for (const { file, rows, points, questions } of drafts) {
      const slopeCount = points.filter(({ slope }) => slope && !slope.reported).length;
      const contents = `${counted(points.length, 'point')} and ${counted(slopeCount, 'measured slope')}`;
      console.log(`Wrote ${file}, with ${contents} from ${counted(rows.length, 'row')}.`);
      if (questions.length > 0) console.log(`${['To decide:', ...formatQuestions(questions)].join('\n  ')}\n`);
    }
    console.log('Finish the draft and save it as content/sites/<id>/route.yaml. Then: npm run content -- check');
  });
