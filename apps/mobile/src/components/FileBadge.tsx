import { extensionOf } from '@tabbed/core';
import { Text, View } from 'react-native';
import { fontFamily } from '../fonts';
import { themedStyles } from '../hooks/useTheme';

const MAX_LETTERS = 4;

/** A page with a turned corner, labelled with the file's extension. */
export function FileBadge({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View style={styles.page} aria-hidden testID="file-badge">
      <Text style={styles.letters} allowFontScaling={false} numberOfLines={1}>
        {extensionOf(name).slice(0, MAX_LETTERS).toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: 4,
    borderTopRightRadius: 10,
  },
  letters: { fontFamily: fontFamily.bold, fontSize: 8, lineHeight: 11, color: colors.secondary },
}));
