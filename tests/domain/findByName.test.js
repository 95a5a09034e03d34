import { assemble, disassemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { findByName } from '../../src/domain/find/findByName';
import { createNameIndex, latinFormOf } from '../../src/domain/find/nameIndex';
import { CITY_HALL, northOf } from '../support/places';

const MANGWON = '망원역 1번출구 앞';

const entry = (name, metres, fields) => ({ name, ...northOf(CITY_HALL, metres), ...fields });

const STATIONS = [
  entry(null, 0),
  entry('한강공원 망원나들목', 100),
  entry('마을회관', 200),
  entry('래미안 102동', 300, { signNumber: '524' }),
  entry('102타워', 350),
  entry('망원역 11번출구', 400, { signNumber: '1021' }),
  entry(MANGWON, 500, { signNumber: '102' }),
  entry('망우역', 600),
  entry('용산중학교', 700),
  entry('GS칼텍스', 800),
  entry('DMC역 2번출구', 900),
  entry('종로3가', 1000),
  entry('신림역', 1100),
  entry('왕십리역', 1200),
  entry('선릉역', 1300),
  entry('학여울역', 1400),
  entry('가나아트센터', 1500),
  entry('보성빌딩', 1600),
  entry('망원1-2 공영주차장(EV)', 1700),
  entry('부산 기장군', 300000, { nameEn: 'Gijang (Busan)' }),
];

const prepared = (entries) => {
  const index = createNameIndex(entries);
  while (index.prepareSome());
  return index;
};

const namesIn = (indexes, text, limit = 30) =>
  findByName(indexes, text, CITY_HALL, limit).map((found) => found.entry.name);

const namesFor = (text) => namesIn([prepared(STATIONS)], text);

describe('ways of typing a name', () => {
  test.each([
    ['망원역1번출구', MANGWON],
    ['  망원역 1번 출구 ', MANGWON],
    ['망원 1번', MANGWON],
    ['망원1번', MANGWON],
    ['1번출구 망원', MANGWON],
    ['망원역 1번'.normalize('NFD'), MANGWON],
    ['망원역　１번', MANGWON],
    ['102번', MANGWON],
    ['102. 망원역', MANGWON],
    ['MangWon 1 beon', MANGWON],
    ['망원12', '망원1-2 공영주차장(EV)'],
    ['주차장 (ev)', '망원1-2 공영주차장(EV)'],
    ['ㅄㅂ', '보성빌딩'],
    ['간', '가나아트센터'],
    ['gs', 'GS칼텍스'],
    ['ｄｍｃ역', 'DMC역 2번출구'],
    ['jongno', '종로3가'],
    ['jongro 3-ga', '종로3가'],
    ['sillim', '신림역'],
    ['Sillim station', '신림역'],
    ['wangsimni', '왕십리역'],
    ['seolleung', '선릉역'],
    ['hangnyeoul', '학여울역'],
    ['기장', '부산 기장군'],
    ['gijang busan', '부산 기장군'],
  ])('%s finds only %s', (text, name) => expect(namesFor(text)).toEqual([name]));

  test.each(['망원ㅇ', '망워', '마', 'ㅁㅇㅇ', '망ㅇㅇ', '망ㅇㆍ', 'mangwon', 'Mangwon exit 1'])(
    '%s finds Mangwon',
    (text) => expect(namesFor(text)).toContain(MANGWON),
  );

  test('an English name need not be a romanisation', () => {
    const cities = createNameIndex([entry('제주', 0, { nameEn: 'Cheju Island' })]);
    expect(namesIn([cities], 'island')).toEqual(['제주']);
  });

  test.each(['', '  ', '.*', '[가-힣]+', '(', '\\', '망.역x', '102 신림', '망'.repeat(100000)])(
    'text %#, which is blank, a pattern or no name, finds nothing',
    (text) => expect(namesFor(text)).toEqual([]),
  );

  const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map(String.fromCharCode);
  const hangulName = fc.string({ unit: syllable, minLength: 1, maxLength: 5 });
  const seeded = { seed: 21, numRuns: 300 };

  test('an unprepared name is found after every key on the way to it, and by its initials', () =>
    fc.assert(
      fc.property(hangulName, (name) => {
        const keys = Array.from(disassemble(name));
        const states = keys.map((_, last) => assemble(keys.slice(0, last + 1)));
        const index = createNameIndex([entry(name, 0)]);
        for (const text of [...states, getChoseong(name)]) {
          expect([text, namesIn([index], text)]).toEqual([text, [name]]);
        }
      }),
      seeded,
    ));

  test('any name can be prepared, and any text typed', () =>
    fc.assert(
      fc.property(hangulName, fc.string({ unit: 'grapheme' }), (name, extra) => {
        const index = prepared([entry(name + extra, 0)]);
        expect(namesIn([index], name + extra)).toEqual([name + extra]);
        expect(latinFormOf(name + extra)).not.toContain('undefined');
      }),
      seeded,
    ));
});

describe('the order of matches', () => {
  test('names that start with the text come first, then the nearer', () =>
    expect(namesFor('망원')).toEqual([
      '망원역 11번출구',
      MANGWON,
      '망원1-2 공영주차장(EV)',
      '한강공원 망원나들목',
    ]));

  test('a syllable as it stands comes before what it may become', () => {
    expect(namesFor('망우').slice(0, 2)).toEqual(['망우역', '망원역 11번출구']);
    expect(namesFor('망').indexOf('마을회관')).toBe(4);
  });

  test('an exact sign number is ahead of all, and a begun one is last', () =>
    expect(namesFor('102.')).toEqual([MANGWON, '102타워', '래미안 102동', '망원역 11번출구']));

  test('the limit keeps the best across indexes, each with its own index', () => {
    const far = createNameIndex([entry('시청 3', 300), entry('시청 1', 100)]);
    const near = createNameIndex([entry('서울시청', 0), entry('시청 2', 200)]);
    expect(findByName([far, near], '시청', CITY_HALL, 2)).toEqual([
      { entry: far.entries[1], index: far },
      { entry: near.entries[1], index: near },
    ]);
  });
});

describe('preparation', () => {
  const many = (name) => Array.from({ length: 500 }, (_, at) => entry(`${name} ${at}`, at));

  test('comes in slices, and a keystroke does none of it', () => {
    const index = createNameIndex(many('합정'));
    expect(namesIn([index], 'hapjeong')).toEqual([]);
    expect(index.prepareSome()).toBe(true);
    expect(namesIn([index], 'hapjeong 499')).toEqual([]);
    expect(namesIn([index], '합정 499')).toEqual(['합정 499']);
    while (index.prepareSome());
    expect(namesIn([index], 'hapjeong 499')).toEqual(['합정 499']);
  });

  test('is not done again for a refresh with the same names', () => {
    prepared(many('상수'));
    const refreshed = createNameIndex(many('상수'));
    expect(namesIn([refreshed], 'sangsu 499')).toEqual(['상수 499']);
    expect(refreshed.prepareSome()).toBe(false);
  });
});
