import type { IconName } from '@/components/Icon';
import type { AboutPageId } from '@/navigation/types';

interface AboutPage {
  icon: IconName;
  title: string;
  description: string;
  lead: string;
  sections: { title: string; text: string }[];
}

export const ABOUT_PAGE_IDS: AboutPageId[] = ['method', 'dataSource', 'privacy', 'independence'];

export const ABOUT_PAGES: Record<AboutPageId, AboutPage> = {
  method: {
    icon: 'sparkles-outline',
    title: 'Summaries and scores',
    description: 'How AI makes them, and their limits',
    lead: 'Summaries are written by artificial intelligence and may contain errors. The official document is always the authority.',
    sections: [
      {
        title: 'Writing',
        text: 'An AI model reads the order’s official text. It is told to use everyday words, to say what the order does, and to leave out opinions. It also picks the topics, the affected groups and the impact score. It can’t read tables or annexes that were printed as images.',
      },
      {
        title: 'Checking',
        text: 'Every sentence must point to the part of the order it is based on. Software then checks that those parts exist, that numbers and dates match, and that no word from a list of loaded terms is used outside names and quotations. A summary that fails is not shown. No person reviews summaries before they appear, so tap any sentence to compare it with the order’s own words.',
      },
      {
        title: 'Dates and status',
        text: 'Key dates, and whether one order changes another, are worked out by fixed rules from the orders’ text and the Federal Register’s notes, without AI. The rules can miss or misread unusual wording. “Similar topic” comes from an AI comparison of the texts.',
      },
    ],
  },
  dataSource: {
    icon: 'library-outline',
    title: 'Data source',
    description: 'Federal Register',
    lead: 'Orders come from the public API of the Federal Register, the official daily journal of the United States government.',
    sections: [
      {
        title: 'What is covered',
        text: 'Executive orders published since 1994. An earlier order appears only by its number, when a later one changes it.',
      },
      {
        title: 'What is not',
        text: 'Proclamations, presidential memoranda, acts of Congress and court rulings. Any of these can change or block an order, so Hereby says “No revocation recorded” and never that an order is in force.',
      },
      {
        title: 'When orders appear',
        text: 'An order appears once the Federal Register publishes it, which is usually several days after it is signed. Home, date filters and alerts go by the publication date.',
      },
      {
        title: 'Credit',
        text: 'Records and notes are the work of the Office of the Federal Register, part of the National Archives. Some texts and the PDFs come from the Government Publishing Office. All are in the public domain.',
      },
    ],
  },
  privacy: {
    icon: 'lock-closed-outline',
    title: 'Privacy',
    description: 'No account. Notes stay on this phone.',
    lead: 'Hereby has no accounts, no ads and no tracking. It collects no usage data or diagnostics.',
    sections: [
      {
        title: 'On your phone',
        text: 'Your list of saved orders, your notes and your searches are never sent to us. Saved orders and notes can be part of your phone’s own backup, if you use one.',
      },
      {
        title: 'When you read',
        text: 'The app downloads the list of orders from our server, and the full text of each order you open or save. These requests carry no identifier. The server uses your internet address only to answer and to limit heavy traffic, and doesn’t log it. Official documents open on government websites, which have their own policies.',
      },
      {
        title: 'If you turn on alerts',
        text: 'Our server stores a random ID for this copy of the app, a notification token and the topics you follow. None of it is linked to who you are. Apple or Google delivers the alerts. Turning alerts off deletes all three from the server as soon as your phone can reach it.',
      },
    ],
  },
  independence: {
    icon: 'compass-outline',
    title: 'Independence',
    description: 'Not a government app',
    lead: 'Hereby is independent. It is not affiliated with, endorsed or sponsored by any government.',
    sections: [
      {
        title: 'Facts, not opinions',
        text: 'Every president’s orders go through the same steps and are scored on the same scale. Hereby says what an order does, and leaves it to you to decide what you think of it.',
      },
      {
        title: 'Whose words are whose',
        text: 'Titles, quotations and full texts are the government’s own words, and are set in a book typeface. Text written by AI is labeled as AI.',
      },
      {
        title: 'Not legal advice',
        text: 'Hereby is for information and education only. Before you act on an order, read the official document or ask a qualified professional.',
      },
    ],
  },
};
