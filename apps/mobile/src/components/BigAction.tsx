import { View } from 'react-native';
import { themedStyles } from '../hooks/useTheme';
import type { IconName } from '../icons';
import { corner, space } from '../theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface BigActionProps extends TouchableProps {
  title: string;
  note: string;
  icon: IconName;
  primary?: boolean;
}

/** One of the few things that a screen is for. */
export function BigAction({ title, note, icon, primary, ...rest }: BigActionProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={note}
      {...rest}
      style={[styles.card, primary && styles.primary]}
    >
      <View style={[styles.tile, primary && styles.primaryTile]}>
        <Icon name={icon} size={20} tone={primary ? 'onAccent' : 'text'} />
      </View>
      <View style={styles.words}>
        <Label kind="title" tone={primary ? 'onAccent' : 'text'}>
          {title}
        </Label>
        <Label kind="note" tone={primary ? 'onAccent' : 'muted'}>
          {note}
        </Label>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: colors.strongLine,
    backgroundColor: colors.card,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: colors.pressed,
  },
  primaryTile: { backgroundColor: 'rgba(255, 255, 255, 0.18)' },
  words: { flex: 1 },
}));
