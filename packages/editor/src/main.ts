import { frameHost, webViewHost } from './host';
import { startPage } from './startPage';

startPage(window.parent === window ? webViewHost() : frameHost(), document.body);
