import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { layout } from '@/theme/metrics';

import { AttendanceBar } from './AttendanceBar';
import { AttendanceRow } from './AttendanceRow';
import { MemberList } from './MemberList';
import { SplitTeamsButton } from './SplitTeamsButton';
import { useSheetNavigation } from './useSheetNavigation';

type Props = { rosterId: string; topBar: ReactNode; query: string; onRate: () => void };

export function AttendanceMode({ rosterId, topBar, query, onRate }: Props) {
  const { t } = useTranslation();
  const openSheet = useSheetNavigation(rosterId);
  return (
    <Screen
      avoidsKeyboard
      header={
        <>
          {topBar}
          <AttendanceBar rosterId={rosterId} />
        </>
      }
      footer={<SplitTeamsButton rosterId={rosterId} />}
    >
      <MemberList
        rosterId={rosterId}
        query={query}
        header={
          <View style={layout.wrappingRow}>
            <Button
              icon="user-plus"
              label={t('roster.add')}
              onPress={() => openSheet('MemberSheet')}
              style={styles.button}
            />
            <Button
              icon="clipboard"
              label={t('paste.title')}
              onPress={() => openSheet('PasteSheet')}
              style={styles.button}
            />
            <Button icon="star" label={t('roster.rate')} onPress={onRate} style={styles.button} />
          </View>
        }
        renderMember={(member) => <AttendanceRow rosterId={rosterId} member={member} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
