import type { SampleOrder } from '../sample-order.js';

export const LAND_AND_WATER_ORDERS: SampleOrder[] = [
  { eoNumber: 90038, ageInDays: 2, title: 'Mapping the Coastal Waters of the United States' },
  {
    eoNumber: 90037,
    ageInDays: 6,
    title: 'Repairing Drinking Water Systems in the National Parks',
    text: `
      Section 1. Purpose. Many pipes in the national parks were laid more than 60 years ago. Their leaks
        drain springs and streams, and their failures close campgrounds at the height of the season.
      Sec. 2. Testing. (a) Within 120 days of the date of this order, the Secretary of the Interior
        (Secretary) shall test every drinking water system in the national parks for leaks and for lead.
      (b) The Secretary shall post the results online and at each visitor center.
      Sec. 3. Repairs. (a) The Secretary shall repair systems that fail a test before starting any new
        building in the same park.
      (b) A park shall supply free drinking water to visitors while its system is closed for repair.`,
    summary: {
      sentences: [
        'Requires tests for leaks and lead in every drinking water system in the national parks. § 2(a)',
        'A park must fix a system that fails before it starts any new building. § 3(a)',
        'Results will be posted online and at visitor centers. § 2(b)',
      ],
      provisions: [
        'The tests are due within 120 days. § 2(a)',
        'Visitors get free drinking water while a system is closed for repair. § 3(b)',
      ],
      impactScore: 3,
      impactRationale: 'Changes which repairs come first within the Interior Department.',
      topics: ['environment', 'infrastructure'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: 90034,
    ageInDays: 16,
    title: 'Providing Earlier Drought Forecasts to Farmers and Ranchers',
    text: `
      Section 1. Purpose. Growers choose their seed, and ranchers the size of their herds, months before
        they know how much water they will have.
      Sec. 2. Forecast Plan. (a) Within 60 days of the date of this order, the Secretary of Agriculture
        shall submit a plan to publish drought forecasts for each county 6 months in advance.
      (b) The plan shall describe how forecasts would reach farms without internet service.
      Sec. 3. Consultation. In preparing the plan, the Secretary of Agriculture shall meet with farmers,
        ranchers, water districts, and Tribal governments.`,
    summary: {
      sentences: [
        'Calls for a plan to forecast drought in each county 6 months ahead. § 2(a)',
        'The Agriculture Department must meet with farmers, ranchers, water districts and Tribes as it writes the plan. § 3',
      ],
      provisions: [
        'The plan is due within 60 days. § 2(a)',
        'It must say how forecasts would reach farms with no internet. § 2(b)',
      ],
      impactScore: 2,
      impactRationale: 'Starts a plan and does not yet change any program.',
      topics: ['agriculture', 'environment'],
      affectedGroups: ['farmers-and-ranchers'],
    },
  },
  {
    eoNumber: 90031,
    ageInDays: 24,
    title: 'Planting Pollinator Habitat Along Federal Roads',
    text: `
      Section 1. Purpose. Bees, butterflies, and other pollinators carry the pollen on which fruit and
        vegetable crops depend, and they need native wildflowers for food.
      Sec. 2. Pollinator Habitat. (a) The Secretary of Agriculture shall plant native wildflowers as habitat
        for bees and butterflies along 5,000 miles of national forest roads.
      (b) Pollinator habitat shall not be mowed or sprayed while the wildflowers are in bloom, except where
        safety requires.
      Sec. 3. Seed Supply. Within 90 days of the date of this order, the Secretary of Agriculture shall
        publish a list of native wildflower seed for each region.`,
    summary: {
      sentences: [
        'Directs the Agriculture Department to plant native wildflowers for bees and butterflies along 5,000 miles of forest roads. § 2(a)',
        'The flowers may not be mowed or sprayed while in bloom, except for safety. § 2(b)',
      ],
      provisions: ['A list of native seeds for each region is due within 90 days. § 3'],
      impactScore: 3,
      impactRationale: 'Changes how the Agriculture Department manages its roadsides.',
      topics: ['environment', 'agriculture'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: 90018,
    ageInDays: 294,
    title: 'Planting Pollinator Habitat on Federal Grasslands',
    text: `
      Section 1. Purpose. Fruit and vegetable crops depend on bees, butterflies, and other pollinators,
        which need native wildflowers for food.
      Sec. 2. Pollinator Habitat. (a) The Secretary of Agriculture shall plant native wildflowers as habitat
        for bees and butterflies on 80,000 acres of national grasslands.
      (b) Pollinator habitat shall not be mowed or sprayed while the wildflowers are in bloom.
      Sec. 3. Seed Supply. Within 180 days of the date of this order, the Secretary of Agriculture shall set
        up a reserve of native wildflower seed.`,
    summary: {
      sentences: [
        'Directs the Agriculture Department to plant native wildflowers for bees and butterflies on 80,000 acres of grassland. § 2(a)',
        'The flowers may not be mowed or sprayed while in bloom. § 2(b)',
      ],
      provisions: ['A reserve of native seeds is due within 180 days. § 3'],
      impactScore: 3,
      impactRationale: 'Changes how the Agriculture Department manages its grasslands.',
      topics: ['environment', 'agriculture'],
      affectedGroups: [],
    },
  },
];
