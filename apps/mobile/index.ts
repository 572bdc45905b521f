import './lib/i18n/plural-rules';
import './lib/platform/schema-settings';
import 'expo-router/entry';
import { dropLeftPhotoCopies } from './lib/platform/photo-copies';

dropLeftPhotoCopies();
