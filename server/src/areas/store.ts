import { endExpiredGroupBuysJob } from '../modules/groupBuys/groupBuys.jobs.js';
import { groupBuyRoutes } from '../modules/groupBuys/groupBuys.routes.js';
import { orderRoutes } from '../modules/orders/orders.routes.js';
import { productRoutes } from '../modules/products/products.routes.js';
import type { Area } from './area.js';

export const storeArea: Area = {
  routes: [...productRoutes, ...orderRoutes, ...groupBuyRoutes],
  jobs: [endExpiredGroupBuysJob],
};
