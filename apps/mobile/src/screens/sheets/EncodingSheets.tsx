import { encodingChoices, encodingName, lineEndings, type Candidate } from '@tabbed/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Label } from '../../components/Label';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { themedStyles } from '../../hooks/useTheme';
import type { DialogProps } from '../../state/dialogs';
import { corner, space } from '../../theme';

const TITLE = 'Encoding and line ending';

export function FormatSheet({
  name,
  message,
  current,
  saved,
  confirm,
  canReopen,
  answer,
}: DialogProps<'format'>) {
  const styles = useStyles();
  // Applying keeps a mixed file mixed until an ending is picked. Writing needs one, so the commonest is ready.
  const [format, setFormat] = useState({ ...current, mixed: current.mixed && confirm === 'Apply' });
  const endings = (
    <View role="radiogroup" aria-label="Line ending" style={styles.endings}>
      <Label kind="section" tone="muted" style={styles.grow}>
        Line ending
      </Label>
      {lineEndings.map((lineEnding) => (
        <Pill
          key={lineEnding}
          text={lineEnding}
          selected={!format.mixed && lineEnding === format.lineEnding}
          onPress={() => setFormat({ ...format, lineEnding, mixed: false })}
        />
      ))}
    </View>
  );
  return (
    <Sheet
      label={name}
      title={TITLE}
      message={message}
      pinned={endings}
      confirm={{ title: confirm, run: () => answer(format) }}
      onClose={() => answer(null)}
    >
      <View role="radiogroup" aria-label="Encoding" style={styles.list}>
        {encodingChoices(saved).map((choice) => (
          <Row
            key={encodingName(choice)}
            title={encodingName(choice)}
            selected={encodingName(choice) === encodingName(format)}
            onPress={() => setFormat({ ...format, ...choice })}
          />
        ))}
      </View>
      {canReopen && (
        <Row
          title="Reopen with encoding"
          note="If the text looks wrong"
          icon="language-outline"
          onPress={() => answer('reopen')}
        />
      )}
    </Sheet>
  );
}

const candidateName = (candidate: Candidate) =>
  encodingName(candidate) + (candidate.lossy ? ', read-only' : '');

export function ReadingSheet({ name, message, candidates, answer }: DialogProps<'reading'>) {
  const styles = useStyles();
  const [chosen, setChosen] = useState(candidates[0] ?? null);
  const preview = chosen && chosen.preview.length > 0 && (
    <View style={styles.preview} testID="encoding-preview">
      {chosen.preview.map(({ line, text }) => (
        <View key={line} style={styles.previewLine}>
          <Label kind="note" tone="muted">
            {line}
          </Label>
          <Label kind="note" numberOfLines={1} style={styles.grow}>
            {text}
          </Label>
        </View>
      ))}
    </View>
  );
  return (
    <Sheet
      label={name}
      title={TITLE}
      message={message}
      pinned={preview}
      confirm={{ title: 'Open', run: () => answer(chosen) }}
      onClose={() => answer(null)}
    >
      <View role="radiogroup" aria-label="Encoding" style={styles.list}>
        {candidates.map((candidate) => (
          <Row
            key={candidateName(candidate)}
            title={candidateName(candidate)}
            selected={candidate === chosen}
            onPress={() => setChosen(candidate)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.sm },
  endings: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  preview: { padding: space.md, borderRadius: corner.md, backgroundColor: colors.page },
  previewLine: { flexDirection: 'row', gap: space.md },
}));
