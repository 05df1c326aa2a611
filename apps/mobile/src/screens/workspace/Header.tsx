import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Touchable } from '../../components/Touchable';
import type { OpenDocument } from '../../documents/openDocument';
import { useCommand } from '../../hooks/useCommand';
import { useActiveDocument, useStore, useWorkspace } from '../../hooks/useWorkspace';
import { space } from '../../theme';

const fileMenu = ['saveAs', 'export', 'changeFormat', 'reopenWithEncoding', 'reload', 'statistics', 'close'];

interface HeaderProps {
  /** Left out where the drawer is a fixed sidebar. */
  onOpenDrawer?(): void;
}

export function Header({ onOpenDrawer }: HeaderProps) {
  const document = useActiveDocument();
  return (
    <View style={styles.header}>
      {onOpenDrawer && <IconButton title="Menu" icon="menu" tone="text" onPress={onOpenDrawer} />}
      <View style={styles.middle}>{document && <FileTitle document={document} />}</View>
      {document && <CommandButton id="find" />}
      {document && <SyncSwitch />}
      {document && <CommandButton id="chooseLayout" />}
      {document && <CommandButton id="save" />}
      <CommandButton id="palette" />
    </View>
  );
}

function FileTitle({ document }: { document: OpenDocument }) {
  const { dialogs } = useWorkspace();
  const { name } = useStore(document);
  return (
    <Touchable
      aria-label={`${name}, file menu`}
      style={styles.title}
      onPress={() => void dialogs.ask('menu', { documentId: document.id, commands: fileMenu })}
    >
      <Label kind="title" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {name}
      </Label>
      <Icon name="chevron-down" size={14} tone="muted" />
    </Touchable>
  );
}

function SyncSwitch() {
  const { mode, syncScroll } = useStore(useWorkspace().layout);
  const { title, run } = useCommand('syncScroll');
  if (mode === 'single') return null;
  return (
    <IconButton
      role="switch"
      aria-checked={syncScroll}
      title={title}
      icon={syncScroll ? 'link' : 'unlink-outline'}
      tone={syncScroll ? 'good' : undefined}
      onPress={() => run()}
    />
  );
}

function CommandButton({ id }: { id: string }) {
  const { title, icon, unavailable, run } = useCommand(id);
  return <IconButton title={title} icon={icon} disabled={unavailable !== null} onPress={() => run()} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  middle: { flex: 1, alignItems: 'flex-start' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
  },
  name: { flexShrink: 1 },
});
