import { encodingName, type AccessState } from '@tabbed/core';
import { ScrollView, StyleSheet } from 'react-native';
import { runCommand } from '../../commands/run';
import { Pill } from '../../components/Pill';
import type { OpenDocument } from '../../documents/openDocument';
import { useCommand } from '../../hooks/useCommand';
import { useActiveDocument, useDerived, useStore, useWorkspace } from '../../hooks/useWorkspace';
import { space } from '../../theme';

const HOUR_MS = 60 * 60 * 1000;

export function StatusBar() {
  const document = useActiveDocument();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.bar}
      contentContainerStyle={styles.pills}
    >
      <RecordingPill />
      {document && <PositionPill document={document} />}
      {document && <DocumentPills document={document} />}
      <AccessPill />
    </ScrollView>
  );
}

function RecordingPill() {
  const { recording } = useStore(useWorkspace().recorder);
  const { title, run } = useCommand('stopRecording');
  return recording && <Pill text={`● ${title}`} aria-label={title} tone="error" onPress={() => run()} />;
}

function PositionPill({ document }: { document: OpenDocument }) {
  const { activePane } = useStore(useWorkspace().layout);
  const { line, column } = useStore(document.carets[activePane]);
  const { run } = useCommand('goTo');
  return (
    <Pill
      testID="status-position"
      text={`${line}:${column}`}
      aria-label={`Line ${line}, column ${column}`}
      onPress={() => run()}
    />
  );
}

function DocumentPills({ document }: { document: OpenDocument }) {
  const workspace = useWorkspace();
  const { catalogue, access } = workspace;
  const { languageId, format, readOnly, file, fileHash } = useStore(document);
  const language = useDerived([catalogue], () => catalogue.get(languageId));
  const run = (id: string) => void runCommand(workspace, id);
  // A file that can't be changed can still be read another way.
  const onEncoding = () =>
    run(file && (readOnly || access.state.locked) ? 'reopenWithEncoding' : 'changeFormat');
  if (file && fileHash === null) return null;
  return (
    <>
      <Pill testID="status-language" text={language.name} onPress={() => run('chooseLanguage')} />
      <Pill testID="status-encoding" text={encodingName(format)} onPress={onEncoding} />
      <Pill
        testID="status-line-ending"
        text={format.mixed ? 'Mixed' : format.lineEnding}
        tone={format.mixed ? 'caution' : undefined}
        onPress={() => run('changeFormat')}
      />
    </>
  );
}

function accessText(status: AccessState): string {
  if (status.kind === 'trial') return `Trial ${Math.ceil(status.remainingMs / HOUR_MS)} h`;
  return { unlocked: 'Unlocked', 'not-started': 'Locked', expired: 'Trial ended' }[status.kind];
}

function AccessPill() {
  const workspace = useWorkspace();
  const { status, locked } = useStore(workspace.access);
  return (
    <Pill
      testID="status-access"
      text={accessText(status)}
      tone={locked ? 'caution' : 'good'}
      onPress={() => void runCommand(workspace, 'showUnlock')}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: space.xs, paddingHorizontal: space.sm },
});
