import { findLink, hashLink } from './articleLinks';

describe('findLink', () => {
  it.each([
    ['Worth a read: https://example.org/a?x=1.', 'https://example.org/a?x=1'],
    ['  Example.org/a \n', 'https://example.org/a'],
    ['HTTP://EXAMPLE.ORG/Tides', 'http://example.org/Tides'],
    ['Example.com opens a shop https://example.org/shop', 'https://example.org/shop'],
    ['(see https://example.org/wiki/Lens_(optics))', 'https://example.org/wiki/Lens_(optics)'],
    ['https://example.org/wiki/Lights_Ltd.', 'https://example.org/wiki/Lights_Ltd.'],
    ['[Tides](https://example.org/a)', 'https://example.org/a'],
    ['<https://example.org/a>', 'https://example.org/a'],
    ['“https://example.org/a”', 'https://example.org/a'],
    ['请看：https://example.org/a。谢谢', 'https://example.org/a'],
    ['https://example.org/a\u200E', 'https://example.org/a'],
    ['example.org/marée', 'https://example.org/mar%C3%A9e'],
    ['https://name:secret@example.org/a', 'https://example.org/a'],
  ])('finds the link in %j', (text, expected) => {
    expect(findLink(text)).toBe(expected);
  });

  it.each(['', 'no link here.', 'desk@example.org', 'ftp://example.org/a', 'javascript:void(0)', 'https://'])(
    'finds no link in %j',
    (text) => {
      expect(findLink(text)).toBeNull();
    },
  );
});

describe('hashLink', () => {
  const expected = hashLink('https://example.org/a?x=1');

  it.each([
    'http://www.example.org/a/?x=1',
    'https://example.org:443/a?x=1#part',
    'https://example.org/a?utm_source=mail&x=1&fbclid=2',
  ])('treats %s as the same article', (link) => {
    expect(hashLink(link)).toBe(expected);
  });

  it.each(['https://example.org/a?x=2', 'https://example.org/A?x=1', 'https://news.example.org/a?x=1'])(
    'treats %s as another article',
    (link) => {
      expect(hashLink(link)).not.toBe(expected);
    },
  );
});
