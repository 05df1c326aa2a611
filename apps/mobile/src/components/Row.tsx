import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../hooks/useTheme';
import type { IconName } from '../icons';
import { corner, space } from '../theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  note?: string | null;
  /** An icon for the tile at the start, or something else to put there. */
  icon?: IconName | ReactElement;
  /** Makes the row a radio button. */
  selected?: boolean;
  /** Marks the row that Enter would run. */
  highlighted?: boolean;
  destructive?: boolean;
  /** No card of its own, for rows in a `Group` or the drawer. */
  flat?: boolean;
  /** Small text at the end. */
  detail?: string;
  /** Something to draw after that. */
  end?: ReactElement;
}

/** One choice in a sheet or list: icon tile, title, note and tick. */
export function Row({
  title,
  note,
  icon,
  selected,
  highlighted,
  destructive,
  flat,
  detail,
  end,
  style,
  ...rest
}: RowProps) {
  const styles = useStyles();
  const tone = destructive ? 'error' : 'text';
  return (
    <Touchable
      aria-label={rest.disabled && note ? `${title}, ${note}` : title}
      accessibilityHint={note ?? undefined}
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      {...rest}
      style={[styles.row, !flat && styles.card, (selected || highlighted) && styles.selected, style]}
    >
      {typeof icon === 'string' ? (
        <View style={styles.tile}>
          <Icon name={icon} size={16} tone={destructive ? 'error' : 'secondary'} />
        </View>
      ) : (
        icon
      )}
      <View style={styles.words}>
        <Label kind={flat ? 'body' : 'strong'} tone={tone} numberOfLines={2}>
          {title}
        </Label>
        {note ? (
          <Label kind="note" tone="muted">
            {note}
          </Label>
        ) : null}
      </View>
      {detail ? (
        <Label kind="note" tone="muted">
          {detail}
        </Label>
      ) : null}
      {end}
      {selected && <Icon name="checkmark-circle" tone="text" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm - 1,
  },
  card: { borderRadius: corner.lg, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.field },
  selected: { borderColor: colors.accent },
  tile: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.row,
  },
  words: { flex: 1 },
}));
