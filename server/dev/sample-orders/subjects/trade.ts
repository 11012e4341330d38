import type { SampleOrder } from '../sample-order.js';

export const TRADE_ORDERS: SampleOrder[] = [
  {
    eoNumber: 90040,
    ageInDays: 0,
    title: 'Reducing Cargo Delays at United States Seaports',
    text: `
      Section 1. Purpose. Ships arrive at every hour, but most Federal inspections take place on weekdays.
        Containers wait on the dock in the meantime, food spoils, and storage charges are passed on to
        buyers. This order matches the hours of the Government to the hours of the ports.
      Sec. 2. Inspection Hours. (a) Within 90 days of the date of this order, the Secretary of Homeland
        Security (Secretary) shall provide cargo inspection 24 hours a day at the 12 seaports that handle
        the most containers.
      (b) At every other seaport, the Secretary shall offer weekend inspection by appointment.
      (c) Fresh food and medicine shall be inspected ahead of other cargo.
      Sec. 3. Joint Inspections. (a) When more than one agency must examine a container, the agencies shall
        do so in a single visit.
      (b) No agency shall charge an importer a storage fee for a day on which cargo waits only for a Federal
        inspector.
      Sec. 4. Reporting. (a) Within 21 days of the date of this order, the Secretary shall submit a staffing
        plan for the longer hours to the President.
      (b) The Secretary shall publish the average waiting time at each seaport every month.
      Sec. 5. Revocation. {90014} is hereby revoked.
      Sec. 6. General Provisions. This order changes no tariff and no safety standard that applies to
        imported goods.`,
    summary: {
      sentences: [
        'Requires cargo inspections 24 hours a day at the 12 seaports that handle the most containers. § 2(a)',
        'Other seaports must offer weekend inspections by appointment. § 2(b)',
        'Fresh food and medicine will be checked before other cargo. § 2(c)',
        'The order does not change tariffs or safety rules for imports. § 6',
      ],
      provisions: [
        'The longer hours must start within 90 days. § 2(a)',
        'Agencies that need to check the same container must do it in a single visit. § 3(a)',
        'Agencies may not charge storage fees for days spent waiting only for an inspector. § 3(b)',
        'Wait times at each seaport must be published every month. § 4(b)',
      ],
      impactScore: 4,
      impactRationale: 'Changes inspection hours and fees for businesses that import goods by sea.',
      topics: ['trade', 'economy'],
      affectedGroups: ['importers-and-exporters', 'large-businesses', 'federal-employees'],
    },
  },
  {
    eoNumber: 90036,
    ageInDays: 9,
    title: 'Helping Small Businesses Make Their First Export Sale',
    text: `
      Section 1. Purpose. A small firm with a willing buyer abroad often gives up the sale because it cannot
        learn which rules apply.
      Sec. 2. Export Help Desk. (a) Within 60 days of the date of this order, the Secretary of Commerce
        (Secretary) shall open a free help desk for small businesses that have not exported before.
      (b) The help desk shall answer each question about customs forms, labels, or shipping no later than 3
        business days after receiving it.
      Sec. 3. Trade Shows. The Secretary shall consider lowering trade show fees for firms with fewer than
        50 employees.`,
    summary: {
      sentences: [
        'Creates a free help desk for small businesses that want to start selling abroad. § 2(a)',
        'It will answer questions about customs forms, labels and shipping. § 2(b)',
        'The Commerce Department must also consider lower trade show fees for firms with fewer than 50 workers. § 3',
      ],
      provisions: [
        'The help desk must open within 60 days. § 2(a)',
        'Each question must get an answer within 3 business days. § 2(b)',
      ],
      impactScore: 2,
      impactRationale: 'Adds an advice service for a narrow group of businesses.',
      topics: ['trade', 'economy'],
      affectedGroups: ['small-businesses', 'importers-and-exporters'],
    },
  },
  {
    eoNumber: 90014,
    ageInDays: 424,
    title: 'Allowing Port Directors To Set Local Inspection Schedules',
    text: `
      Section 1. Local Schedules. (a) The director of each seaport of entry shall set cargo inspection hours
        according to local ship traffic.
      (b) A director shall give shippers notice of 30 days before changing those hours.
      Sec. 2. Revocation. {90003} is hereby revoked.`,
    summary: {
      sentences: [
        'Lets each seaport set its own cargo inspection hours based on local ship traffic. § 1(a)',
        'It ends an earlier order that set uniform hours. § 2',
      ],
      provisions: ['Shippers must be told 30 days before the hours change. § 1(b)'],
      impactScore: 3,
      impactRationale: 'Changes who sets work schedules within the customs agency.',
      topics: ['trade'],
      affectedGroups: ['importers-and-exporters'],
    },
  },
  {
    eoNumber: 90003,
    ageInDays: 701,
    title: 'Setting Uniform Hours for Customs Offices',
    text: `
      Section 1. Uniform Hours. The customs office at every seaport shall be open for at least 10 hours on
        each weekday.
      Sec. 2. Closures. An office may close for dangerous weather, and shall post notice of the closure
        online.`,
    summary: {
      sentences: [
        'Requires customs offices at all seaports to stay open at least 10 hours each weekday. § 1',
        'An office may still close because of the weather. § 2',
      ],
      provisions: ['Closures must be posted online. § 2'],
      impactScore: 3,
      impactRationale: 'Changes opening hours within the customs agency.',
      topics: ['trade'],
      affectedGroups: ['importers-and-exporters'],
    },
  },
];
