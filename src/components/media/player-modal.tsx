import { XStack, YStack } from '@tamagui/stacks';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCramped } from '@/hooks/use-cramped';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { useServices } from '@/services/context';
import type { VideoPlayback } from '@/store/video-playback';
import { GUTTER, TARGET } from '@/tamagui.config';
import { getEscapeProps } from '../ui/access-props';
import { IconButton } from '../ui/button';
import { Column } from '../ui/card';
import { Heading, Text } from '../ui/text';
import { DarkTheme } from './dark-theme';
import { PlaybackControls, PlayPauseButton } from './playback-controls';
import { StatusOverlay } from './status-overlay';

const TOOLBAR_BUTTON = { kind: 'floating', size: TARGET } as const;
const SIDE_PANEL = { width: '36%', minWidth: 224, maxWidth: 400 } as const;
/** In portrait, the video leaves the rest of the window's height to the controls and the panel. */
const MAX_PORTRAIT_HEIGHT_RATIO = 0.52;

/** `attribution` is the "illustrated" label or the credit of imported media. */
export type PlayerProps = { site: Site; path: string; attribution: string | undefined; onClose(): void };

type Props = Omit<PlayerProps, 'path'> & {
  title: string;
  playback: VideoPlayback;
  /** The preferred shape of the box that holds `children`. */
  aspectRatio: number;
  /** For a video that can take any shape. In full screen it also extends under the toolbar and the insets. */
  fillsAvailableSpace?: boolean;
  caption?: ReactNode;
  /** Shown at the top of the panel, and next to the seek bar in full screen. */
  extraControls?: ReactNode;
  /** Scrolls below the video in portrait and beside it in landscape. Hidden in full screen. */
  panel: ReactNode;
  children: ReactNode;
  onRetry(): void;
};

/**
 * The layout of both players. Full screen and rotation only restyle this tree, so the video is not remounted and the
 * captions stay visible. The orientation is never locked, because a phone may be mounted on a wheelchair.
 */
export function PlayerModal({ site, title, attribution, playback, children, onRetry, onClose, ...layout }: Props) {
  const { aspectRatio, fillsAvailableSpace, caption, extraControls, panel } = layout;
  const { t, local } = useText();
  const { enterFullScreen } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isNarrow = useCramped();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [areControlsExpanded, setAreControlsExpanded] = useState(false);

  const isLandscape = width > height;
  const showsControls = !isFullScreen || areControlsExpanded;
  const isEdgeToEdge = fillsAvailableSpace && !showsControls;
  const isHeadingInPanel = isLandscape || isNarrow;
  const videoFlex = isLandscape || isFullScreen ? 1 : undefined;
  const videoHeight = Math.min(width / aspectRatio, isLandscape ? height : height * MAX_PORTRAIT_HEIGHT_RATIO);
  const handleBack = isFullScreen ? () => setIsFullScreen(false) : onClose;

  useEffect(() => {
    if (isFullScreen) return enterFullScreen(() => setIsFullScreen(false));
  }, [isFullScreen, enterFullScreen]);

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const toolbarOverlay = {
    position: 'absolute',
    zIndex: 1,
    top: insets.top,
    left: insets.left,
    ...(isLandscape ? { bottom: insets.bottom } : { right: insets.right }),
  } as const;

  const textAlign = isHeadingInPanel ? 'left' : 'center';
  const heading = (
    <YStack paddingHorizontal={4}>
      <Heading variant="body" textAlign={textAlign}>
        {local(site, 'name')}
      </Heading>
      {attribution ? (
        <Text variant="caption" tone="muted" textAlign={textAlign}>
          {attribution}
        </Text>
      ) : null}
    </YStack>
  );

  const toolbar = (
    <YStack
      {...(isEdgeToEdge && toolbarOverlay)}
      flexDirection={isLandscape ? 'column' : 'row'}
      alignItems="center"
      gap={8}
      paddingHorizontal={12}
      paddingVertical={10}
    >
      <IconButton {...TOOLBAR_BUTTON} icon={X} label={t('common.close')} onPress={onClose} />
      <YStack flex={1}>{!isFullScreen && !isHeadingInPanel && heading}</YStack>
      {!showsControls && <PlayPauseButton kind="floating" playback={playback} />}
      {isFullScreen && (
        <IconButton
          {...TOOLBAR_BUTTON}
          icon={SlidersHorizontal}
          label={t('video.controls')}
          aria-expanded={areControlsExpanded}
          onPress={() => setAreControlsExpanded(!areControlsExpanded)}
        />
      )}
      <IconButton
        {...TOOLBAR_BUTTON}
        icon={isFullScreen ? Minimize : Maximize}
        label={t(isFullScreen ? 'video.exitFullScreen' : 'video.fullScreen')}
        onPress={() => setIsFullScreen(!isFullScreen)}
      />
    </YStack>
  );

  const controls = (
    <XStack flexWrap="wrap" alignItems="center" gap={12} paddingHorizontal="$gutter" paddingVertical={10}>
      <YStack flexGrow={9} flexBasis={220}>
        <PlaybackControls playback={playback} />
      </YStack>
      {isFullScreen && extraControls && (
        <YStack flexGrow={1} flexBasis={332} maxWidth="100%">
          {extraControls}
        </YStack>
      )}
    </XStack>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      hardwareAccelerated
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={handleBack}
    >
      <DarkTheme>
        <View {...getEscapeProps(handleBack)} style={{ flex: 1 }}>
          <YStack
            flex={1}
            flexDirection={isLandscape ? 'row' : 'column'}
            {...(!isEdgeToEdge && safeAreaPadding)}
            backgroundColor={isFullScreen ? 'black' : '$paper'}
          >
            {toolbar}
            <YStack flex={videoFlex}>
              <YStack flex={videoFlex} justifyContent="center" backgroundColor="black">
                {/* Yoga expands a content-sized parent to fit a growing child, so this grows only when its parent does. */}
                <YStack height={videoHeight} flexShrink={1} flexGrow={fillsAvailableSpace ? videoFlex : undefined}>
                  {children}
                </YStack>
                {caption}
                <StatusOverlay site={site} playback={playback} onRetry={onRetry} />
              </YStack>
              {showsControls && controls}
            </YStack>
            {!isFullScreen && (
              <YStack {...(isLandscape ? SIDE_PANEL : { flex: 1 })}>
                <ScrollView contentContainerStyle={{ padding: GUTTER, paddingTop: isLandscape ? GUTTER : 4 }}>
                  <Column gap={14}>
                    {isHeadingInPanel && heading}
                    {extraControls}
                    {panel}
                  </Column>
                </ScrollView>
              </YStack>
            )}
          </YStack>
        </View>
      </DarkTheme>
    </Modal>
  );
}
