import { inventProject } from './content-folder';

export const SITE_DIR = 'sites/place-0001';

const NOUNS = {
  gate: '대문',
  pond: '연못',
  wall: '돌담',
  tower: '탑',
  grove: '숲',
  well: '우물',
  bridge: '다리',
  yard: '마당',
};

/** Eight sentences a language, and 176 English words. */
export const SENTENCES = {
  en: Object.keys(NOUNS).map(
    (noun) =>
      `Near Seogwipo the level path runs on past an old ${noun} where you can stop and listen to the wind and waves.`,
  ),
  ko: Object.values(NOUNS).map((noun) => `평평한 길은 오래된 ${noun} 옆을 지납니다.`),
};

/** One sentence a line, in two paragraphs. */
export const formatScript = (sentences) => `${sentences.toSpliced(4, 0, '').join('\n')}\n`;

/** A temporary project whose only site has both scripts. Call `remove` afterwards. */
export function createNarratedProject() {
  const project = inventProject(1);
  for (const [language, sentences] of Object.entries(SENTENCES)) {
    project.write(`${SITE_DIR}/narration.${language}.txt`, formatScript(sentences));
  }
  return project;
}
