// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import './src/session/background-sync';
import 'expo-router/entry';
import { resumeSession } from './src/session/session';

// The database opens while the router is still drawing itself.
void resumeSession();
