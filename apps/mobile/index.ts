// First, since i18next looks for plural rules as it loads.
import '~/services/pluralRules';
import { registerRootComponent } from 'expo';
import './global.css';
import { App } from '~/App';

registerRootComponent(App);
