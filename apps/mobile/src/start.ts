// First, since p-queue needs the DOMException that Expo adds to Hermes.
import 'expo';
// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import './session/background-sync';
import 'expo-router/entry';
import { resumeSession } from './session/session';

// The database opens while the router is still drawing itself.
void resumeSession();
