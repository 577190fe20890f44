import { account } from './account';
import { bonus } from './bonus';
import { cart } from './cart';
import { catalogue } from './catalogue';
import { checkout } from './checkout';
import { common } from './common';
import { orders } from './orders';
import { places } from './places';
import { promotions } from './promotions';

export const en = { common, account, bonus, cart, catalogue, checkout, orders, places, promotions };
