import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/DialogHost';
import { MAX_GROUP_COUNT, MAX_MEMBER_COUNT, MAX_TAG_COUNT } from '@/domain/limits';
import { BYTES_PER_MEGABYTE, MAX_DATABASE_BYTES, MAX_ROSTER_BYTES } from '@/storage/sizeLimits';
import type { ExceededLimit } from '@/store/state';

const LIMIT_VALUES: Record<ExceededLimit, number> = {
  memberCount: MAX_MEMBER_COUNT,
  tagCount: MAX_TAG_COUNT,
  groupCount: MAX_GROUP_COUNT,
  rosterSize: MAX_ROSTER_BYTES / BYTES_PER_MEGABYTE,
  databaseSize: MAX_DATABASE_BYTES / BYTES_PER_MEGABYTE,
};

/** Returns a function that takes the result of a change, explains a refusal, and returns true on success. */
export function useLimitCheck(): (exceededLimit: ExceededLimit | null) => boolean {
  const { t } = useTranslation();
  const showDialog = useDialog();
  return (exceededLimit) => {
    if (!exceededLimit) return true;
    const message = t(`limit.${exceededLimit}`, { limit: LIMIT_VALUES[exceededLimit] });
    showDialog({ title: t('limit.title'), message });
    return false;
  };
}
