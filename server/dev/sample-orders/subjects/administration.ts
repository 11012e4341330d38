import type { SampleOrder } from '../sample-order.js';

export const ADMINISTRATION_ORDERS: SampleOrder[] = [
  {
    eoNumber: 90024,
    ageInDays: 139,
    title: 'Updating the Order of Succession at the Department of Agriculture',
    // The text does not cite the earlier order, so the status of 90006 rests on this note alone.
    dispositionNotes: 'Revokes: EO 90006',
    text: `
      Section 1. Order of Succession. When both the Secretary of Agriculture and the Deputy Secretary are
        unable to serve, the Under Secretary for Rural Development, and then the General Counsel, shall lead
        the Department.
      Sec. 2. Exception. An official who holds an office only in an acting capacity shall be passed over.`,
    summary: {
      sentences: [
        'Names who leads the Agriculture Department if its head and deputy cannot serve. § 1',
        'The Under Secretary for Rural Development is next in line. § 1',
        'The top lawyer comes after that. § 1',
      ],
      provisions: ['Acting officials are skipped. § 2'],
      impactScore: 1,
      impactRationale: 'An internal staffing rule with no direct effect on the public.',
      topics: ['government'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: 90017,
    ageInDays: 296,
    title: 'Revoking Executive Orders Whose Work Is Complete',
    text: `
      Section 1. Purpose. The orders listed below concern equipment that the Government no longer uses or
        bodies that no longer meet.
      Sec. 2. Revocations. Their work being complete, the following orders are hereby revoked:
      (a) Executive Order 89012 of March 4, 1936 (Rates for Official Telegrams).
      (b) Executive Order 89037 of June 17, 1938 (Care of Airmail Beacons).
      (c) Executive Order 89055 of October 2, 1940 (Pneumatic Tubes Between Federal Buildings).
      (d) Executive Order 89081 of January 26, 1943 (Conservation of Typewriter Ribbon).
      (e) Executive Order 89104 of August 8, 1945 (Lofts for Carrier Pigeons).
      (f) Executive Order 89126 of April 21, 1948 (Delivery of Ice to Federal Offices).
      (g) Executive Order 89150 of November 14, 1950 (Coal Storage at Customs Houses).
      (h) Executive Order 89178 of February 9, 1953 (Uniforms of Elevator Operators).
      (i) Executive Order 89203 of July 12, 1955 (Provisions for Lightship Crews).
      (j) Executive Order 89231 of September 23, 1957 (Standard Sizes of Punched Cards).
      (k) Executive Order 89260 of May 16, 1960 (Night Staffing of Switchboards).
      (l) Executive Order 89288 of December 3, 1962 (Purchase of Carbon Paper).
      (m) Executive Order 89315 of March 29, 1965 (Federal Teletype Network).
      (n) Executive Order 89342 of October 10, 1967 (Shared Use of Mimeograph Machines).
      (o) Executive Order 89377 of June 1, 1970 (Storage of Magnetic Tape Reels).
      (p) Executive Order 89409 of January 15, 1973 (Surplus Slide Rules).
      (q) Executive Order 89446 of August 19, 1975 (Lending of Training Filmstrips).
      (r) Executive Order 89483 of April 6, 1978 (Pay Telephones in Federal Lobbies).
      (s) Executive Order 89521 of November 18, 1981 (Committee on Word Processing Equipment).
      (t) Executive Order 89574 of February 27, 1985 (Labeling of Floppy Disks).
      (u) Executive Order 89668 of July 24, 1989 (Assignment of Pagers).
      (v) Executive Order 89712 of September 14, 1992 (Cover Sheets for Facsimiles).
      (w) {90005}.
      Sec. 3. Records. Within 90 days of the date of this order, agencies shall send any remaining records
        kept under those orders to the National Archives.`,
    summary: {
      sentences: [
        'Ends a list of older orders about equipment no longer in use and groups that no longer meet. § 1, 2',
        'They cover things like telegrams, carbon paper and pagers. § 2(a), 2(l), 2(u)',
      ],
      provisions: ['Agencies must send any remaining records to the National Archives within 90 days. § 3'],
      impactScore: 1,
      impactRationale: 'Removes unused internal rules and changes no current program.',
      topics: ['government'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: 90007,
    ageInDays: 590,
    title: 'Setting the Order of Succession at the Department of Energy',
    text: `
      Section 1. Order of Succession. When both the Secretary of Energy and the Deputy Secretary are unable
        to serve, the General Counsel, and then the Chief Financial Officer, shall lead the Department.
      Sec. 2. Exception. An official who holds an office only in an acting capacity shall be passed over.`,
    summary: {
      sentences: [
        'Names who leads the Energy Department if its head and deputy cannot serve. § 1',
        'The General Counsel is next in line, then the Chief Financial Officer. § 1',
      ],
      provisions: ['Acting officials are skipped. § 2'],
      impactScore: 1,
      impactRationale: 'An internal staffing rule with no direct effect on the public.',
      topics: ['government'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: 90006,
    ageInDays: 590,
    title: 'Setting the Order of Succession at the Department of Agriculture',
    dispositionNotes: 'Revoked by: EO 90024',
    text: `
      Section 1. Order of Succession. When both the Secretary of Agriculture and the Deputy Secretary are
        unable to serve, the General Counsel, and then the Chief Economist, shall lead the Department.
      Sec. 2. Exception. An official who holds an office only in an acting capacity shall be passed over.`,
    summary: {
      sentences: [
        'Names who leads the Agriculture Department if its head and deputy cannot serve. § 1',
        'The General Counsel is next in line, then the Chief Economist. § 1',
      ],
      provisions: ['Acting officials are skipped. § 2'],
      impactScore: 1,
      impactRationale: 'An internal staffing rule with no direct effect on the public.',
      topics: ['government'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: 90005,
    ageInDays: 632,
    title: 'Establishing a Task Force on Microfilm Records',
    isPdfMissing: true,
    text: `
      Section 1. Task Force. The Archivist of the United States shall lead a task force to count the Federal
        records that exist only on microfilm.
      Sec. 2. Report. Within 240 days of the date of this order, the task force shall report the cost of
        scanning those records.`,
    summary: {
      sentences: [
        'Creates a task force to count the federal records that exist only on microfilm. § 1',
        'It must report what it would cost to scan them. § 2',
      ],
      provisions: ['The report is due within 240 days. § 2'],
      impactScore: 2,
      impactRationale: 'Starts a study and changes no rules.',
      topics: ['government', 'technology'],
      affectedGroups: [],
    },
  },
];
