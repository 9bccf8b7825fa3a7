import { useText } from '@/hooks/use-text';
import type { Source } from '@/lib/catalogue';
import { useGuide } from '@/store/use-catalogue';
import { Text } from '../ui/text';

export function useSourceDate() {
  const { t } = useText();
  return ({ date, until }: Source) =>
    until ? t('source.about', { from: date.slice(0, 4), to: until.slice(0, 4) }) : date.slice(0, 4);
}

/** Who says so, and when. */
export function SourceLine({ ids }: { ids: readonly (string | undefined)[] }) {
  const { t, local } = useText();
  const guide = useGuide();
  const dateOf = useSourceDate();
  const credits = [...new Set(ids)].flatMap((id) => {
    const source = id && guide.source(id);
    if (!source) return [];
    const date = dateOf(source);
    return t('source.credit', { publisher: local(source, 'publisher'), title: local(source, 'title'), date });
  });
  if (credits.length === 0) return null;
  return (
    <Text variant="caption" tone="muted">
      {credits.join('\n')}
    </Text>
  );
}

type Noted = { note: string; ko?: { note?: string }; source?: string; otherSources?: string[] };

export function SourcedNote({ fact }: { fact: Noted }) {
  const { local } = useText();
  return (
    <>
      {fact.note !== '' && <Text>{local(fact, 'note')}</Text>}
      <SourceLine ids={[fact.source, ...(fact.otherSources ?? [])]} />
    </>
  );
}
