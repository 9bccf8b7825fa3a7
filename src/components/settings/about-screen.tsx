import { YStack } from '@tamagui/stacks';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Mic from 'lucide-react-native/icons/mic';
import Scale from 'lucide-react-native/icons/scale';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useText } from '@/hooks/use-text';
import { RADIUS } from '@/tamagui.config';
import { Page, ScrollBody } from '../shell/screen';
import { RowCard, Section } from '../ui/card';
import { LinkRow, Row } from '../ui/row';
import { Text } from '../ui/text';
import { Credits } from './credits';
import { RowNote } from './row-parts';

const WHO_SEES = [
  { who: 'device', icon: ShieldCheck },
  { who: 'server', icon: Server },
  { who: 'speech', icon: Mic },
  { who: 'map', icon: MapIcon },
] as const;

export function AboutScreen() {
  const { t } = useText();
  return (
    <Page title={t('about.title')}>
      <ScrollBody>
        <YStack alignItems="center" gap={4}>
          <Image
            source={require('@/assets/images/web-icon-512.png')}
            accessibilityLabel=""
            style={{ width: 88, height: 88, marginBottom: 10, borderRadius: RADIUS.panel }}
          />
          <Text variant="title" textAlign="center">
            {t('app.tagline')}
          </Text>
          <RowNote>{t('about.version', { version: Constants.expoConfig?.version })}</RowNote>
          <Text tone="muted" textAlign="center" maxWidth={420} marginTop={6}>
            {t('about.name')}
          </Text>
        </YStack>
        <Section title={t('about.privacy')}>
          <RowCard>
            {WHO_SEES.map(({ who, icon }) => (
              <Row key={who} icon={icon} title={t(`about.seen.${who}.title`)}>
                <RowNote>{t(`about.seen.${who}.text`)}</RowNote>
              </Row>
            ))}
          </RowCard>
        </Section>
        <Credits />
        <RowCard>
          <LinkRow icon={Scale} title={t('about.licences')} onPress={() => router.navigate('/licences')} />
        </RowCard>
      </ScrollBody>
    </Page>
  );
}
