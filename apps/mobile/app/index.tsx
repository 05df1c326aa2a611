export { WorkspaceScreen as default } from '../src/screens/workspace/WorkspaceScreen';
