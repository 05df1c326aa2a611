export { FolderScreen as default } from '../src/screens/folder/FolderScreen';
