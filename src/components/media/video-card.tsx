import { XStack, YStack } from '@tamagui/stacks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { SHADOW } from '@/tamagui.config';
import { Card } from '../ui/card';
import { Icon, type IconShape } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

/** A collapsed text alternative of a video. `children` are mounted only while it is expanded. */
export function TextAlternative({ label, children }: { label: string; children: ReactNode }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <YStack marginBottom={isExpanded ? 0 : -10}>
      <Tap label={label} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <XStack flexGrow={1} alignItems="center" justifyContent="space-between" gap={8} paddingVertical={8}>
          <Text variant="small" strong tone="accent">
            {label}
          </Text>
          <Icon shape={isExpanded ? ChevronUp : ChevronDown} tone="accent" />
        </XStack>
      </Tap>
      {isExpanded && children}
    </YStack>
  );
}

type Props = {
  icon: IconShape;
  title: string;
  attribution: string | undefined;
  poster: ReactNode;
  children: ReactNode;
  onOpen(): void;
};

export function VideoCard({ icon, title, attribution, poster, children, onOpen }: Props) {
  return (
    <Card gap={0} padding={0} overflow="hidden">
      <Tap label={title} onPress={onOpen}>
        {poster}
        <XStack position="absolute" bottom={10} left={10} right={10}>
          <XStack
            flexShrink={1}
            alignItems="center"
            gap={8}
            paddingHorizontal={14}
            paddingVertical={9}
            borderRadius="$sheet"
            borderWidth={1}
            borderColor="$edge"
            backgroundColor="$card"
            boxShadow={SHADOW.floating}
          >
            <Icon shape={icon} tone="accent" />
            <Text strong>{title}</Text>
          </XStack>
        </XStack>
      </Tap>
      {attribution || children ? (
        <YStack paddingHorizontal="$gutter" paddingVertical={12}>
          {attribution ? (
            <Text variant="small" tone="muted">
              {attribution}
            </Text>
          ) : null}
          {children}
        </YStack>
      ) : null}
    </Card>
  );
}
