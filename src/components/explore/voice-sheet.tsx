import { YStack } from '@tamagui/stacks';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, useState } from 'react';
import { Animated, Platform, type View } from 'react-native';
import { useShortScreen } from '@/hooks/use-cramped';
import { useDictation } from '@/hooks/use-dictation';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { useServices } from '@/services/context';
import type { SpeechError } from '@/services/speech';
import { useFilters } from '@/store/use-filters';
import { RADIUS } from '@/tamagui.config';
import { Button } from '../ui/button';
import { Wrap } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

const PULSE = { minScale: 1.2, maxScale: 1.5, durationMs: 700 };

function ListeningIndicator() {
  const { palette, reduceMotion } = useLook();
  const [scale] = useState(() => new Animated.Value(PULSE.minScale));

  useEffect(() => {
    if (reduceMotion) return;
    const animateScale = (toValue: number) =>
      Animated.timing(scale, { toValue, duration: PULSE.durationMs, useNativeDriver: Platform.OS !== 'web' });
    const animation = Animated.loop(Animated.sequence([animateScale(PULSE.maxScale), animateScale(PULSE.minScale)]));
    animation.start();
    return () => animation.stop();
  }, [reduceMotion, scale]);

  return (
    <YStack margin={20}>
      <Animated.View
        style={{
          position: 'absolute',
          inset: 0,
          borderRadius: RADIUS.pill,
          backgroundColor: palette.accent,
          opacity: 0.18,
          transform: [{ scale }],
        }}
      />
      <YStack padding={22} borderRadius="$pill" backgroundColor="$accent">
        <Icon shape={Mic} size={36} tone="onAccent" />
      </YStack>
    </YStack>
  );
}

function DictationPanel({ onError, onClose }: { onError(error: SpeechError): void; onClose(): void }) {
  const { t } = useText();
  const shortScreen = useShortScreen();
  const updateFilters = useFilters((state) => state.update);
  const { transcript, stopListening } = useDictation({
    onResult(query) {
      updateFilters({ query });
      onClose();
    },
    onError,
    onInterrupt: onClose,
  });

  return (
    <YStack alignItems="center" gap={shortScreen ? 4 : 10} paddingVertical={shortScreen ? 0 : 16}>
      <ListeningIndicator />
      <Text strong tone="accent">
        {t('voice.listening')}
      </Text>
      <Text
        variant={transcript ? 'title' : 'body'}
        tone={transcript ? 'ink' : 'muted'}
        textAlign="center"
        minHeight={58}
      >
        {transcript || t('voice.prompt')}
      </Text>
      <Wrap justifyContent="center">
        <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.done')} onPress={stopListening} />
      </Wrap>
    </YStack>
  );
}

function ErrorPanel({ error, onRetry }: { error: SpeechError; onRetry(): void }) {
  const { t } = useText();
  const retryButton = useRef<View>(null);

  // In a browser, the keyboard focus may have been on a button that this panel replaced.
  useEffect(() => {
    if (Platform.OS === 'web') retryButton.current?.focus();
  }, []);

  return (
    <EmptyState
      icon={error === 'network' ? WifiOff : MicOff}
      title={t(`voice.errors.${error}`)}
      message={t(error === 'unavailable' ? 'voice.unavailableHint' : 'voice.typeInstead')}
    >
      <Button ref={retryButton} icon={Mic} label={t('voice.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function VoiceSheet({ onClose }: { onClose(): void }) {
  const { t } = useText();
  const { announce } = useServices();
  const [error, setError] = useState<SpeechError>();

  function showError(speechError: SpeechError) {
    setError(speechError);
    announce(t(`voice.errors.${speechError}`));
  }

  return (
    <Sheet title={t('voice.title')} onClose={onClose}>
      {error ? (
        <ErrorPanel error={error} onRetry={() => setError(undefined)} />
      ) : (
        <DictationPanel onError={showError} onClose={onClose} />
      )}
    </Sheet>
  );
}
