import { XStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useText } from '@/hooks/use-text';
import { useServices } from '@/services/context';
import { useDock } from '@/store/use-dock';
import { useNotice } from '@/store/use-notice';
import { READABLE_WIDTH, SHADOW } from '@/tamagui.config';
import { Button, IconButton } from '../ui/button';
import { Wrap } from '../ui/card';
import { Text } from '../ui/text';

const READING_TIME_MS = 8000;
const GAP_ABOVE_BARS = 8;

function useMessage() {
  const { t } = useText();
  const notice = useNotice((state) => state.notice);
  return { notice, message: notice && (t(notice.message, { replace: notice.values }) as string) };
}

function NoticeBar() {
  const { t } = useText();
  const { notice, message } = useMessage();
  const dismiss = useNotice((state) => state.dismiss);
  const answer = useNotice((state) => state.answer);
  const setNoticeHeight = useDock((state) => state.setNoticeHeight);
  // The library keeps a hidden toast in the tree, where a keyboard could still reach its buttons.
  if (!notice) return null;
  return (
    <View
      style={{ width: '100%', maxWidth: READABLE_WIDTH, paddingHorizontal: 12 }}
      onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height + GAP_ABOVE_BARS)}
    >
      <XStack
        alignItems="center"
        padding={4}
        paddingLeft="$gutter"
        borderRadius="$panel"
        borderWidth={1}
        borderColor="$edge"
        backgroundColor="$inverse"
        boxShadow={SHADOW.floating}
      >
        <Wrap flex={1} gap={0} justifyContent="flex-end">
          <Text variant="small" tone="onInverse" flexGrow={1} flexBasis={150} paddingVertical={8}>
            {message}
          </Text>
          {notice.action && <Button kind="tinted" label={t(notice.action.label) as string} onPress={answer} />}
        </Wrap>
        <IconButton icon={X} tone="onInverse" label={t('common.dismiss')} onPress={dismiss} />
      </XStack>
    </View>
  );
}

const CONFIG = { notice: () => <NoticeBar /> };

export function NoticeToast() {
  const { announce } = useServices();
  const { notice, message } = useMessage();
  const dismiss = useNotice((state) => state.dismiss);
  const barsHeight = useDock((state) => state.barsHeight);
  const setNoticeHeight = useDock((state) => state.setNoticeHeight);

  useEffect(() => {
    if (notice) {
      Toast.show({ bottomOffset: barsHeight + GAP_ABOVE_BARS });
    } else {
      Toast.hide();
      setNoticeHeight(0);
    }
  }, [notice, barsHeight, setNoticeHeight]);

  useEffect(() => {
    if (!notice || !message) return;
    announce(message);
    if (notice.action || notice.persistent) return;
    const timer = setTimeout(dismiss, READING_TIME_MS);
    return () => clearTimeout(timer);
  }, [notice, message, announce, dismiss]);

  return <Toast config={CONFIG} type="notice" position="bottom" autoHide={false} swipeable={false} />;
}
