const { shifted } = require('./geometry');

const DISTRICTS =
  '중앙 한솔 새롬 도담 은행 행복 푸른 무지개 햇살 가람 나래 한빛 샛별 느티 다정 보람'.split(' ');
const LANDMARKS = [
  '역 1번출구',
  '역 4번출구',
  '공원 입구',
  '초등학교 앞',
  '도서관',
  '사거리',
  '시장 입구',
  '동 주민센터',
  '아파트 정문',
  '우체국 옆',
];
const CAR_PARKS = ['빌딩 지하주차장', ' 공영주차장', '타워', '역 환승주차장', '오피스텔'];

/** Seeded numbers, places and Korean names: the same on every run. */
const createSeededPlaces = (seed) => {
  let state = seed;
  const random = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  const pick = (choices) => choices[between(0, choices.length - 1)];

  const within = (centre, km) => {
    const reach = km * Math.sqrt(random());
    const angle = 2 * Math.PI * random();
    return shifted(centre, reach * Math.cos(angle), reach * Math.sin(angle));
  };

  /** A place in one of several areas, each `{ lat, lng, km, share }`. */
  const inAreas = (areas) => {
    let left = random() * areas.reduce((sum, { share }) => sum + share, 0);
    const area = areas.find(({ share }) => (left -= share) < 0) ?? areas[0];
    return { ...within(area, area.km), area };
  };

  return {
    random,
    between,
    pick,
    within,
    inAreas,
    stationName: () => pick(DISTRICTS) + pick(LANDMARKS),
    garageName: () => pick(DISTRICTS) + pick(CAR_PARKS),
    address: (city) => `${city} ${pick(DISTRICTS)}로 ${between(1, 240)}`,
  };
};

module.exports = { createSeededPlaces };
