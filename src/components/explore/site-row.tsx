import Headphones from 'lucide-react-native/icons/headphones';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useDistance } from '@/hooks/use-distance';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { FEATURES } from '@/lib/vocabulary';
import { useGuide } from '@/store/use-catalogue';
import { useFilters } from '@/store/use-filters';
import { useShortVerdict } from '../route/use-short-verdict';
import { Badge } from '../ui/badge';
import { Wrap } from '../ui/card';
import { Icon } from '../ui/icon';
import { FEATURE_ICONS, VALUE_LOOKS } from '../ui/symbols';
import { Text } from '../ui/text';
import { PictureRow } from './picture-row';

export function SiteRow({ site }: { site: Site }) {
  const { t } = useText();
  const features = useGuide().featuresOf(site);
  const considerations = useFilters((state) => state.considerations);
  const distance = useDistance(site);
  const verdict = useShortVerdict(site);

  const subtitle = [t(`siteType.${site.type}`), distance].filter(Boolean);
  const present = FEATURES.filter((feature) => features[feature]?.value === 'yes' && !considerations.includes(feature));
  // One consideration is enough to match, so the row says which of the chosen ones the site has and lacks.
  const chosen = considerations.map((feature) => {
    const value = features[feature]?.value ?? 'unknown';
    return { ...VALUE_LOOKS[value], label: `${t(`feature.${feature}`)}: ${t(`value.${value}`)}` };
  });
  const findings = verdict ? [...chosen, verdict] : chosen;

  const facts = [
    ...subtitle,
    ...findings.map(({ label }) => label),
    ...present.map((feature) => t(`feature.${feature}`)),
    site.narrationPath !== null && t('explore.narration'),
    site.video360Path !== null && t('explore.video360'),
  ];

  return (
    <PictureRow site={site} facts={facts}>
      <Text variant="small" tone="muted" marginTop={-2}>
        {subtitle.join(' · ')}
      </Text>
      {present.length > 0 && (
        <Wrap gap={9}>
          {present.map((feature) => (
            <Icon key={feature} shape={FEATURE_ICONS[feature]} size={17} tone="accent" />
          ))}
        </Wrap>
      )}
      <Wrap gap={5} marginTop={2}>
        {site.narrationPath !== null && <Badge icon={Headphones} label={t('explore.narration')} />}
        {site.video360Path !== null && <Badge icon={Rotate3d} label="360°" />}
        {findings.map((finding, index) => (
          <Badge key={index} {...finding} />
        ))}
      </Wrap>
    </PictureRow>
  );
}
