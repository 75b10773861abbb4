import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/NameSheet';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { omitRecord } from '@/domain/roster/records';
import { createRoster } from '@/domain/roster/rosters';
import { useLimitCheck } from '@/hooks/useLimitCheck';
import type { RouteProps } from '@/navigation/routes';
import { useActions, useSelector } from '@/store/hooks';

export function RosterNameSheet({ navigation, route }: RouteProps<'RosterNameSheet'>) {
  const { rosterId } = route.params;
  const { t } = useTranslation();
  const { createIdentity, saveRosters, editRoster } = useActions();
  const checkLimit = useLimitCheck();
  const rosters = useSelector((state) => state.rosters);
  const defaultSplitMode = useSelector((state) => state.settings.defaultSplitMode);
  const renamedRoster = rosters.find(({ id }) => id === rosterId);

  function saveName(name: string) {
    if (renamedRoster) {
      if (checkLimit(editRoster(renamedRoster.id, (roster) => ({ ...roster, name })))) navigation.goBack();
      return;
    }
    const roster = createRoster(createIdentity(), name, defaultSplitMode);
    if (checkLimit(saveRosters([roster]))) navigation.replace('Roster', { rosterId: roster.id });
  }

  return (
    <NameSheet
      title={renamedRoster ? t('rosters.renameTitle') : t('rosters.new')}
      saveLabel={renamedRoster ? t('common.save') : t('rosters.create')}
      label={t('rosters.nameLabel')}
      placeholder={t('rosters.namePlaceholder')}
      initialName={renamedRoster?.name ?? ''}
      maxLength={MAX_NAME_LENGTH}
      otherNames={omitRecord(rosters, rosterId).map((roster) => roster.name)}
      onSave={saveName}
    />
  );
}
