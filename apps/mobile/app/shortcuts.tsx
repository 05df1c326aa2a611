export { ShortcutsScreen as default } from '../src/screens/settings/ShortcutsScreen';
