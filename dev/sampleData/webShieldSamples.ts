import type { FakePhone } from '../fakes/createFakePhone';

export const SAMPLE_SITES = {
  ordinary: { title: 'Daily News', url: 'https://www.daily-news.example/today' },
  listed: { title: 'Harbor Bank sign-in', url: 'https://harbor-bank.login.example/verify?id=42' },
  listedParent: { title: 'You have won!', url: 'https://claim.free-prizes.example/' },
  reported: { title: 'Parcel fee', url: 'https://pages.example/parcel-fee' },
  sameHostAsReported: { title: 'Book club', url: 'https://pages.example/book-club' },
};

/** The sample definitions list the hosts of `listed` and `listedParent`. */
export function installWebShieldSamples(phone: FakePhone) {
  const { ordinary, reported } = SAMPLE_SITES;
  phone.urlReputationService.setVerdict(reported.url, 'malicious');
  phone.clipboardReader.copyText(
    `Your parcel is waiting. Pay the 1.99 fee at ${reported.url}?ref=8841 today. As seen on ${ordinary.url}.`,
  );
}
