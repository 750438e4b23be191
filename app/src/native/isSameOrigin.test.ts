import { isSameOrigin } from './isSameOrigin';

const PAGE_URL = 'https://punnet.example/game/?theme=dark';

describe('isSameOrigin', () => {
  it.each([
    'https://punnet.example',
    'https://punnet.example/media/step.mp4',
    'https://punnet.example?level=2',
    'https://PUNNET.example:443/game/',
  ])('accepts %s', url => {
    expect(isSameOrigin(url, PAGE_URL)).toBe(true);
  });

  it.each([
    'http://punnet.example/game/',
    'https://punnet.example:8443/game/',
    'https://cdn.punnet.example/',
    'https://punnet.example.other.example/',
    'https://punnet.example@other.example/',
    'https://punnet.example:443@other.example/',
    'https://other.example/https://punnet.example/',
    'punnet://card',
    'about:blank#top',
  ])('rejects %s', url => {
    expect(isSameOrigin(url, PAGE_URL)).toBe(false);
  });

  it('rejects two URLs that have no origin', () => {
    expect(isSameOrigin('about:blank', 'about:blank')).toBe(false);
  });
});
