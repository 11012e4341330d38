import type { SampleOrder } from './sample-order.js';
import { ADMINISTRATION_ORDERS } from './subjects/administration.js';
import { COMMUNITY_ORDERS } from './subjects/communities.js';
import { DISASTER_AID_ORDERS } from './subjects/disaster-aid.js';
import { EMERGENCY_READINESS_ORDERS } from './subjects/emergency-readiness.js';
import { FOREIGN_AFFAIRS_ORDERS } from './subjects/foreign-affairs.js';
import { HEALTH_AND_FAMILY_ORDERS } from './subjects/health-and-families.js';
import { INFRASTRUCTURE_ORDERS } from './subjects/infrastructure.js';
import { LAND_AND_WATER_ORDERS } from './subjects/land-and-water.js';
import { PUBLIC_SERVICE_ORDERS } from './subjects/public-services.js';
import { TRADE_ORDERS } from './subjects/trade.js';

/** Oldest first. */
export const SAMPLE_ORDERS: SampleOrder[] = [
  ...ADMINISTRATION_ORDERS,
  ...COMMUNITY_ORDERS,
  ...DISASTER_AID_ORDERS,
  ...EMERGENCY_READINESS_ORDERS,
  ...FOREIGN_AFFAIRS_ORDERS,
  ...HEALTH_AND_FAMILY_ORDERS,
  ...INFRASTRUCTURE_ORDERS,
  ...LAND_AND_WATER_ORDERS,
  ...PUBLIC_SERVICE_ORDERS,
  ...TRADE_ORDERS,
].sort((left, right) => right.ageInDays - left.ageInDays);
