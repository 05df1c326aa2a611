import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from './database';

export const openDatabase = (): Promise<Connection> => openDatabaseAsync('tabbed.db');
