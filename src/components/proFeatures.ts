import type { TFunction } from 'i18next';

import type { IconName } from './Icon';

export const PRO_FEATURES = ['apart', 'together', 'avoidRecent', 'spreadTags'] as const;

type ProFeature = (typeof PRO_FEATURES)[number];

const PRO_FEATURE_ICONS: Record<ProFeature, IconName> = {
  apart: 'maximize-2',
  together: 'link',
  avoidRecent: 'repeat',
  spreadTags: 'tag',
};

export function getProFeatureRowProps(t: TFunction, feature: ProFeature) {
  return {
    icon: PRO_FEATURE_ICONS[feature],
    title: t(`proFeature.${feature}.title`),
    caption: t(`proFeature.${feature}.caption`),
  };
}
