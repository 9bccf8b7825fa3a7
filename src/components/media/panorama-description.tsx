import { YStack } from '@tamagui/stacks';
import { Text } from '../ui/text';

/** Matches the end of a sentence that is followed by a short label, such as "North-east: ". */
const BEFORE_LABEL = /\. (?=[^.:]{1,20}: )/g;

/** One paragraph per direction, so that each can be found by eye and is a separate screen reader stop. */
export function PanoramaDescription({ text }: { text: string }) {
  const paragraphs = text.replace(BEFORE_LABEL, '.\n').split(/\n+/);
  return (
    <YStack gap={8}>
      {paragraphs.map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
    </YStack>
  );
}
