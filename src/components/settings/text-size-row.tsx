import { XStack, YStack } from '@tamagui/stacks';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { LookContext, useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { useServices } from '@/services/context';
import { TEXT_SCALE, useSettings } from '@/store/use-settings';
import { IconButton } from '../ui/button';
import { Row } from '../ui/row';
import { SeekBar } from '../ui/seek-bar';
import { Text } from '../ui/text';

const STEP = 0.1;
const asPercent = (scale: number) => `${Math.round(scale * 100)}%`;

/** During a drag only the preview changes, so that the slider stays under the finger. */
export function TextSizeRow() {
  const { t } = useText();
  const { announce } = useServices();
  const look = useLook();
  const update = useSettings((state) => state.update);
  const [dragged, setDragged] = useState<number>();
  const shown = dragged ?? look.textScale;

  function step(by: number) {
    const textScale = Math.min(Math.max(Number((shown + by).toFixed(1)), TEXT_SCALE.min), TEXT_SCALE.max);
    update({ textScale });
    announce(asPercent(textScale));
  }

  return (
    <YStack paddingBottom={14}>
      <Row icon={ALargeSmall} title={t('settings.textSize')} end={<Text tone="muted">{asPercent(shown)}</Text>} />
      <XStack alignItems="center" gap={12}>
        <IconButton kind="tinted" icon={Minus} label={t('settings.smaller')} onPress={() => step(-STEP)} />
        <YStack flex={1}>
          <SeekBar
            snap
            {...TEXT_SCALE}
            label={t('settings.textSize')}
            value={look.textScale}
            step={STEP}
            spokenValue={asPercent}
            onPreview={setDragged}
            onChange={(textScale) => update({ textScale })}
          />
        </YStack>
        <IconButton kind="tinted" icon={Plus} label={t('settings.larger')} onPress={() => step(STEP)} />
      </XStack>
      <LookContext value={{ ...look, textScale: shown }}>
        <YStack
          marginTop={12}
          padding={12}
          gap={2}
          borderRadius="$picture"
          borderWidth={1}
          borderColor="$edge"
          backgroundColor="$paper"
        >
          <Text variant="heading">{t('app.tagline')}</Text>
          <Text tone="muted">{t('settings.preview')}</Text>
        </YStack>
      </LookContext>
    </YStack>
  );
}
