import './lib/schema-settings';
import 'expo-router/entry';
