import { FileBadge } from '../components/FileBadge';
import { Row } from '../components/Row';
import { reopenRecent } from '../documents/open';
import type { RecentFile } from '../documents/recents';
import { useWorkspace } from '../hooks/useWorkspace';

interface RecentRowProps {
  file: RecentFile;
  onChoose?(): void;
}

export function RecentRow({ file: { id, name }, onChoose }: RecentRowProps) {
  const workspace = useWorkspace();
  const open = () => {
    onChoose?.();
    void reopenRecent(workspace, { uri: id, name });
  };
  return <Row flat title={name} icon={<FileBadge name={name} />} onPress={open} />;
}
