import { XStack, YStack } from '@tamagui/stacks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useText } from '@/hooks/use-text';
import { CACHE_CAP_BYTES } from '@/lib/cache-policy';
import type { Site } from '@/lib/catalogue';
import { formatBytes } from '@/lib/offline';
import type { DownloadScope } from '@/store/use-downloads';
import { TARGET } from '@/tamagui.config';
import { READ_TOGETHER } from '../ui/access-props';
import { Icon } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { useDownload } from './use-download';

const LOOKS = {
  idle: { icon: Download, mood: 'accent' },
  running: { icon: X, mood: 'accent' },
  cancelled: { icon: Download, mood: 'accent' },
  failed: { icon: RotateCw, mood: 'warn' },
  tooLarge: { icon: CircleAlert, mood: 'warn' },
  done: { icon: CircleCheck, mood: 'good' },
} as const;

function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View
      {...READ_TOGETHER}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <YStack height={6} marginBottom={12} borderRadius="$pill" overflow="hidden" backgroundColor="$accentTint">
        <YStack height={6} borderRadius="$pill" backgroundColor="$accent" style={{ width: `${percent}%` }} />
      </YStack>
    </View>
  );
}

/** One control starts, cancels and resumes, so that a keyboard or screen reader keeps its place throughout. */
export function DownloadRow({ scope, sites }: { scope: DownloadScope; sites: readonly Site[] }) {
  const { t } = useText();
  const { status, percent, amounts, start, cancel } = useDownload(scope, sites);
  const { icon, mood } = LOOKS[status];
  const running = status === 'running';
  const title =
    status === 'idle' || status === 'done' ? t(`download.${status}.${scope}`) : t(`download.${status}.title`);
  const detail = t(`download.${status}.detail`, { ...amounts, cap: formatBytes(CACHE_CAP_BYTES) });
  useAnnouncement(running ? t('download.underWay') : `${title}, ${detail}`);

  const row = (
    <XStack alignItems="center" gap={12} paddingVertical={10}>
      <YStack
        width={TARGET}
        height={TARGET}
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        borderWidth={1}
        borderColor="$edge"
        backgroundColor={`$${mood}Tint`}
      >
        <Icon shape={icon} tone={mood} />
      </YStack>
      <YStack flex={1}>
        <Text strong>{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </YStack>
    </XStack>
  );

  if (status === 'done' || status === 'tooLarge') return <View {...READ_TOGETHER}>{row}</View>;
  return (
    <YStack>
      <Tap label={running ? title : `${title}, ${detail}`} onPress={running ? cancel : start}>
        {row}
      </Tap>
      {status !== 'idle' && <ProgressBar label={t('download.progress')} percent={percent} />}
    </YStack>
  );
}
