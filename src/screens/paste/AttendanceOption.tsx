import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { Panel } from '@/components/Panel';
import { SwitchRow } from '@/components/SwitchRow';
import { useFormatters } from '@/i18n/useFormatters';

const COLLAPSED_NAME_COUNT = 12;

function UnlistedNotice({ unlistedNames }: { unlistedNames: string[] }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenNameCount = unlistedNames.length - COLLAPSED_NAME_COUNT;

  if (unlistedNames.length === 0) return <Callout severity="info" message={t('paste.willUntickNobody')} />;
  if (isExpanded || hiddenNameCount <= 0) {
    return <Callout severity="info" message={t('paste.willUntick', { names: formatList(unlistedNames) })} />;
  }
  const names = formatList(unlistedNames.slice(0, COLLAPSED_NAME_COUNT));
  return (
    <Callout
      severity="info"
      message={t('paste.willUntickMore', { names, count: hiddenNameCount })}
      actions={[{ label: t('paste.showAll'), onPress: () => setIsExpanded(true) }]}
    />
  );
}

type Props = {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  hasSelection: boolean;
  unlistedNames: string[];
};

export function AttendanceOption({ isOn, onChange, hasSelection, unlistedNames }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Panel>
        <SwitchRow
          title={t('paste.onlyThese')}
          caption={t('paste.onlyTheseCaption')}
          isOn={isOn}
          onChange={onChange}
        />
      </Panel>
      {isOn && !hasSelection && <Callout severity="warning" message={t('paste.nobodyComing')} />}
      {isOn && hasSelection && <UnlistedNotice unlistedNames={unlistedNames} />}
    </>
  );
}
