import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, SheetBody } from '@/components/Sheet';
import { SplitModeControl } from '@/components/SplitModeControl';
import { Stepper } from '@/components/Stepper';
import { useBusyAction } from '@/components/useBusyAction';
import { getPresentMembers } from '@/domain/roster/members';
import type { SplitMode } from '@/domain/roster/types';
import { getTeamCount, getTeamSizes, setSplitMode, SPLIT_VALUE_RANGES } from '@/domain/teams/teamCount';
import { validateSplit } from '@/domain/teams/validateSplit';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useFormatters } from '@/i18n/useFormatters';
import type { RouteProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useActions, useRoster, useSelector } from '@/store/hooks';

import { ProSection } from './ProSection';
import { SplitErrorNotice } from './SplitErrorNotice';

export function SplitSettingsSheet({ navigation, route }: RouteProps<'SplitSettingsSheet'>) {
  const { rosterId } = route.params;
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { device } = useServices();
  const { startSplit } = useActions();
  const roster = useRoster(rosterId);
  const editRoster = useRosterEditor(rosterId);
  const isProActive = useSelector((state) => state.isProActive);
  const [otherModeValue, setOtherModeValue] = useState<number>();

  const presentCount = getPresentMembers(roster).length;
  const splitError = validateSplit(roster, isProActive);
  const { min, max } = SPLIT_VALUE_RANGES[roster.splitMode];
  const sizeLabels = getTeamSizes(presentCount, getTeamCount(roster, presentCount)).map((teamSize, index) =>
    index === 0 ? t('splitSettings.sizes', teamSize) : t('splitSettings.moreSizes', teamSize),
  );

  function selectSplitMode(splitMode: SplitMode) {
    if (splitMode === roster.splitMode) return;
    editRoster((current) => setSplitMode(current, splitMode, otherModeValue));
    setOtherModeValue(roster.splitValue);
  }

  const [isSplitting, runSplit] = useBusyAction(() => {
    startSplit(rosterId);
    device.playHaptic('impact');
    // A route pushed above a modal becomes a modal on iOS, so Result replaces this one.
    navigation.replace('Result', { rosterId });
  });

  return (
    <Sheet
      title={t('splitSettings.title', { people: t('count.people', { count: presentCount }) })}
      footer={
        <Button
          variant="primary"
          icon="shuffle"
          label={t('splitSettings.split')}
          isDisabled={splitError !== null}
          isBusy={isSplitting}
          onPress={runSplit}
        />
      }
    >
      <SheetBody>
        {/* The sheet grows upwards, so a notice above the stepper does not move it under the finger. */}
        {splitError && <SplitErrorNotice roster={roster} error={splitError} />}
        <SplitModeControl splitMode={roster.splitMode} onChange={selectSplitMode} />
        <Stepper
          value={roster.splitValue}
          min={min}
          max={max}
          caption={formatList(sizeLabels)}
          onChange={(splitValue) => editRoster((current) => ({ ...current, splitValue }))}
        />
        <ProSection roster={roster} />
      </SheetBody>
    </Sheet>
  );
}
