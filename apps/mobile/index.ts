// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import './src/session/background-sync';
import 'expo-router/entry';
