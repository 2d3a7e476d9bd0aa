import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Draws the icon on a tile, as in sheets. */
  hasTile?: boolean;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** The current value, shown at the end. */
  value?: string;
  /** Replaces the chevron that a pressable row has; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one of a set of choices, ticked when true. */
  isChosen?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

function RowIcon({ icon, hasTile, isDestructive }: RowProps): ReactElement | null {
  const { colors } = useTheme();
  if (!icon) return null;
  if (hasTile) return <IconTile name={icon} tone={isDestructive ? colors.pdf : undefined} />;
  return <Icon name={icon} color={isDestructive ? colors.error : colors.accent} />;
}

function RowIndicator({ isChosen, onPress }: RowProps): ReactElement | null {
  const { colors } = useTheme();
  if (isChosen !== undefined) return isChosen ? <Icon name="checkmark" color={colors.accent} /> : null;
  return onPress ? <Icon name="chevron-forward" size={18} color={colors.textSecondary} /> : null;
}

export function Row(props: RowProps): ReactElement {
  const { title, detail, value, onPress, isChosen, disabled } = props;
  const rowStyle = [styles.row, props.hasTile && styles.tiled];
  const content = (
    <>
      {props.leading ?? <RowIcon {...props} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="row" tone={props.isDestructive ? 'error' : 'text'}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="detail" tone="textSecondary">
              {detail}
            </Text>
          )}
        </View>
        {!!value && (
          <Text variant="detail" tone="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {props.trailing === undefined ? <RowIndicator {...props} /> : props.trailing}
    </>
  );
  if (!onPress) return <View style={[rowStyle, props.hasTile && styles.topAligned]}>{content}</View>;
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      aria-label={[title, detail, value].filter(Boolean).join(', ')}
      feedback="dim"
      disabled={disabled}
      onPress={() => onPress()}
      style={[rowStyle, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  // With large text the value wraps under the title.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  titles: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: 1 },
  // A tile is already taller than the text beside it.
  tiled: { paddingVertical: SPACING.sm },
  topAligned: { alignItems: 'flex-start' },
  disabled: { opacity: 0.5 },
});
