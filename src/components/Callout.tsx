import { StyleSheet, View } from 'react-native';

import { layout, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Button, BUTTON_INSET } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SEVERITY_STYLES = {
  info: { icon: 'info', color: 'primary' },
  success: { icon: 'check-circle', color: 'primary' },
  warning: { icon: 'alert-triangle', color: 'warning' },
  error: { icon: 'alert-circle', color: 'error' },
} as const;

export type Severity = keyof typeof SEVERITY_STYLES;

type CalloutAction = { label: string; onPress: () => void; isBusy?: boolean };

type Props = { severity: Severity; message: string; actions?: CalloutAction[] };

export function Callout({ severity, message, actions = [] }: Props) {
  const { colors } = useAppTheme();
  const { icon, color } = SEVERITY_STYLES[severity];
  useAnnouncement(message);
  return (
    <View style={[styles.callout, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <View style={[styles.edge, { backgroundColor: colors[color] }]} />
      <Icon name={icon} size={19} color={color} />
      <View style={layout.fill}>
        <Text variant="caption" role="alert">
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 10, padding: SPACING.md, paddingLeft: 14, borderWidth: 1 },
  edge: { position: 'absolute', top: -1, bottom: -1, left: -1, width: 3 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginLeft: -BUTTON_INSET,
    marginBottom: -10,
  },
});
