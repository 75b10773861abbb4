import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { getProFeatureRowProps } from '@/components/proFeatures';
import { SwitchRow } from '@/components/SwitchRow';
import { getGroups } from '@/domain/roster/groups';
import { getMemberNames } from '@/domain/roster/members';
import { pickRecords } from '@/domain/roster/records';
import { GROUP_KINDS, type GroupKind, type Roster } from '@/domain/roster/types';
import { updateSplitOptions } from '@/domain/teams/splitCriteria';
import { useRosterEditor } from '@/hooks/useRosterEditor';
import { useFormatters } from '@/i18n/useFormatters';
import { useAppNavigation } from '@/navigation/routes';

/** The unlocked pro rows. A row's caption summarizes its rules once it has any. */
export function ProRules({ roster }: { roster: Roster }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const navigation = useAppNavigation();
  const editRoster = useRosterEditor(roster.id);
  const spreadTagLabels = pickRecords(roster.tags, roster.splitOptions.spreadTagIds).map((tag) => tag.label);

  function getGroupsCaption(kind: GroupKind): string {
    const groups = getGroups(roster, kind);
    if (groups.length === 0) return t(`proFeature.${kind}.caption`);
    if (groups.length > 1) return t('count.groups', { count: groups.length });
    const names = getMemberNames(roster, groups[0].memberIds);
    return names.length === 2
      ? t('splitSettings.pair', { first: names[0], second: names[1] })
      : formatList(names);
  }

  return (
    <Panel>
      {GROUP_KINDS.map((kind) => (
        <ListRow
          key={kind}
          {...getProFeatureRowProps(t, kind)}
          caption={getGroupsCaption(kind)}
          onPress={() => navigation.navigate('GroupListSheet', { rosterId: roster.id, kind })}
        />
      ))}
      <SwitchRow
        {...getProFeatureRowProps(t, 'avoidRecent')}
        isOn={roster.splitOptions.avoidRecent}
        onChange={(avoidRecent) => editRoster((current) => updateSplitOptions(current, { avoidRecent }))}
      />
      <ListRow
        {...getProFeatureRowProps(t, 'spreadTags')}
        caption={
          spreadTagLabels.length > 0 ? formatList(spreadTagLabels) : t('proFeature.spreadTags.caption')
        }
        onPress={() => navigation.navigate('SpreadTagsSheet', { rosterId: roster.id })}
      />
    </Panel>
  );
}
