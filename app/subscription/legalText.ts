import {
  FICTIONAL_PRODUCTS_NOTICE,
  FOLLOW_LABEL_NOTICE,
  INDEPENDENCE_NOTICE,
} from '@/src/models/content/notices';
import { STORE_NAME } from '@/src/services/billing/storefront';

interface LegalSection {
  title: string;
  paragraphs: string[];
}

export const TERMS_SECTIONS: LegalSection[] = [
  {
    title: 'What the app is for',
    paragraphs: [
      'Field Ticket helps you revise, work out quantities and keep records. It is not a training course or a certificate, and it cannot promise you a pass.',
      `${INDEPENDENCE_NOTICE} ${FICTIONAL_PRODUCTS_NOTICE}`,
    ],
  },
  {
    title: 'Check before you apply',
    paragraphs: [
      `${FOLLOW_LABEL_NOTICE} The app can contain mistakes, and the rules change. You are responsible for checking each dose and for keeping the records that the law requires.`,
    ],
  },
  {
    title: 'Paying and cancelling',
    paragraphs: [
      `The full version is a subscription. You pay through ${STORE_NAME}, whose terms also apply. You are charged when you confirm, and again at each renewal.`,
      'It renews automatically unless you cancel at least 24 hours before the end of the period. To cancel, tap Manage subscription in Settings. You keep the full version until the paid period ends. Deleting the app does not cancel it.',
      `To ask for a refund, go to ${STORE_NAME}.`,
    ],
  },
  {
    title: 'With no signal',
    paragraphs: [
      'The full version works offline. Open the app with a signal at least once a month, and after each renewal, so that it can check your subscription.',
    ],
  },
  {
    title: 'If your subscription ends',
    paragraphs: [
      'You go back to the free version. You can still read and edit every entry that you made, but you cannot add entries beyond the free limits.',
    ],
  },
  {
    title: 'Your rights',
    paragraphs: ['Nothing in these terms takes away your legal rights as a consumer.'],
  },
];

export const PRIVACY_SECTIONS: LegalSection[] = [
  {
    title: 'Your data stays with you',
    paragraphs: [
      'Your answers, test results, records, logs and checklists are stored on this phone. Field Ticket has no accounts, adverts or tracking, and no server to send them to.',
    ],
  },
  {
    title: 'When it leaves your phone',
    paragraphs: [
      'When you share an export or a backup, it goes where you send it. It can include names and places that you typed.',
      'Your phone’s own backup can include the app’s data, if you have that turned on.',
      'Reading aloud uses your phone’s speech service, which may process the text online.',
    ],
  },
  {
    title: 'Purchases',
    paragraphs: [
      `Payment is handled by ${STORE_NAME} under its own privacy policy. The app never sees your card details. It asks the store whether you have a subscription, and keeps the plan and its dates on this phone.`,
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'Deleting the app removes its data from this phone, so export any records that you must keep first. Files that you shared and your phone’s backups stay until you delete them.',
    ],
  },
];
