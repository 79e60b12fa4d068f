import { endExpiredGroupBuysJob } from '../partners/groupBuys/groupBuys.jobs.js';
import { groupBuyRoutes } from '../partners/groupBuys/groupBuys.routes.js';
import { orderRoutes } from '../partners/orders/orders.routes.js';
import { productRoutes } from '../partners/products/products.routes.js';
import type { Area } from './area.js';

export const storeArea: Area = {
  routes: [...productRoutes, ...orderRoutes, ...groupBuyRoutes],
  jobs: [endExpiredGroupBuysJob],
};
