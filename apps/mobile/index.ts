// Hermes has no Intl.PluralRules, and i18next looks for it as it loads.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import './global.css';
import { App } from '~/App';

registerRootComponent(App);
