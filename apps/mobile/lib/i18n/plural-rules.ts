// Hermes, which runs the app on phones, has no plural rules of its own.
import 'intl-pluralrules';
