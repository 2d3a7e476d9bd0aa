import type { IconName } from '../../components/Icon';

interface LegalText {
  title: string;
  summary: string;
  sections: { icon: IconName; heading: string; text: string }[];
}

export const LEGAL_TEXTS: Record<'privacy' | 'terms', LegalText> = {
  privacy: {
    title: 'Privacy',
    summary: 'Your library stays on this phone. Here is everything that leaves it, and when.',
    sections: [
      {
        icon: 'phone-portrait-outline',
        heading: 'Reading',
        text: 'Pages, text, speed reading, highlights and statistics all work on the phone. Pagelark has no analytics or advertising trackers. Your phone’s own backup may include your library.',
      },
      {
        icon: 'headset-outline',
        heading: 'Listening',
        text: 'Text goes to your phone’s speech engine. If you choose one of its online voices, the engine’s maker receives the text being spoken. Downloaded Pagelark voices work offline.',
      },
      {
        icon: 'globe-outline',
        heading: 'Importing an article',
        text: 'The link goes to our server, which fetches the page without cookies or sign-ins. It counts the import, and keeps neither the link nor the text.',
      },
      {
        icon: 'sparkles-outline',
        heading: 'Asking the AI companion',
        text: 'Only after you agree. Your question and the selected passage, or up to 12,000 words of the document, go to our server and the model it uses. Our server keeps none of it, except an answer that you report, which is deleted after 90 days. You can withdraw in Settings.',
      },
      {
        icon: 'gift-outline',
        heading: 'Ads and allowances',
        text: 'Ads come from our own server and are not chosen by what you read. To count allowances and rewards, it keeps a random identifier, your usage counts by day and, for 90 days, any ad that you report. It sees your time zone, and your streak when you earn a reward. Network addresses are used briefly to limit abuse.',
      },
      {
        icon: 'cloud-outline',
        heading: 'Account and Cloud Sync',
        text: 'An account stores your email address and a hash of your password. Only when you turn on Cloud Sync are your documents, bookmarks, highlights, progress, goals, reading time and settings copied to it. Chats never are. A highlight, bookmark or title that you delete is marked as deleted there, and erased with your account.',
      },
      {
        icon: 'diamond-outline',
        heading: 'Premium',
        text: 'You pay through your phone’s app store. We receive its record of the purchase, never your card details.',
      },
      {
        icon: 'trash-outline',
        heading: 'Deleting your data',
        text: '“Delete account and cloud data” in Settings removes everything in your account from our server within 30 days. The store’s reference and dates for a subscription stay, unlinked from you, until it ends, so that a refunded purchase can’t be used again. The library on this phone stays.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    summary: 'By using Pagelark you agree to these terms.',
    sections: [
      {
        icon: 'book-outline',
        heading: 'Your content',
        text: 'Add only what you own or are allowed to use. It remains yours, and we process it only to provide the features you use. Pagelark does not get round paywalls, DRM or sign-ins, and you may not use it to try.',
      },
      {
        icon: 'sparkles-outline',
        heading: 'AI answers',
        text: 'Answers and summaries can be wrong. Check them against the text before you rely on them.',
      },
      {
        icon: 'speedometer-outline',
        heading: 'Allowances and fair use',
        text: 'Standard and Premium each have limits, shown in Settings. Limits and device support may vary. Rewards have no cash value. Automated use of the service is not allowed.',
      },
      {
        icon: 'diamond-outline',
        heading: 'Subscriptions',
        text: 'Premium renews through your app store until you cancel there, at least a day before it renews. The store handles refunds. When Premium ends, you keep every document.',
      },
      {
        icon: 'cloud-outline',
        heading: 'The service',
        text: 'We work to keep import, AI and sync available, but cannot promise they always will be. Keep your own copy of anything important. Nothing here limits your rights as a consumer.',
      },
    ],
  },
};
