import * as z from 'zod/mini';
import { KINDS } from '../../domain/kinds';
import { isInKorea } from '../../domain/korea';
import { isAppLink, isAppStoreUrl, isPlayStoreUrl } from '../../domain/operatorLinks';
import { plainText } from '../../utils/plainText';
import { toNumber } from '../fieldValues';
import { MAX_CONFIG_PROVIDERS, MAX_CONFIG_REGIONS, MAX_NAME_WIDTH, MAX_ROWS } from '../limits';

// Each rule is a schema and what to tell the person who edits the file.

const text = z.string().check(z.trim(), z.minLength(1), z.maxLength(500));
const id = text.check(z.regex(/^[\w.-]{1,60}$/));
const keyword = text.check(z.toLowerCase());
const orQuoted = (schema) => z.pipe(z.transform(toNumber), schema);
const number = (...checks) => orQuoted(z.number().check(...checks));
const code = z.union([text, z.pipe(z.int(), z.transform(String))]);

// A scheme is often written without its "://".
const appLink = z.pipe(
  text,
  z.transform((link) => (link.includes(':') ? link : `${link}://`)),
);

// Spreadsheets and logs put a space before the time, and no colon in the offset.
const time = z.pipe(
  text.check(z.overwrite((value) => value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))),
  z.iso.datetime({ offset: true }),
);

// Hangul is about twice as wide as a Latin letter.
const widthOf = (name) => name.length + (name.match(/[\u1100-\uffff]/g)?.length ?? 0);
const name = text.check(
  z.overwrite((value) => plainText(value.normalize())),
  z.refine((value) => value !== '' && widthOf(value) <= MAX_NAME_WIDTH),
);

const ID = [id, 'up to 60 letters, digits, "-", "_" or "."'];
const NAME = [
  name,
  `a name of up to ${MAX_NAME_WIDTH} letters, or ${MAX_NAME_WIDTH / 2} in Hangul`,
];
const KIND = [z.pipe(keyword, z.enum(KINDS)), `one of ${KINDS.join(', ')}`];
const CODE = [code, "the data source's code for it"];

export const REGION_FIELDS = {
  required: {
    id: ID,
    name: NAME,
    kind: KIND,
    centre: [
      z.object({ lat: number(), lng: number() }).check(z.refine(isInKorea)),
      '{ "lat", "lng" } as numbers, in Korea',
    ],
    boundsRadiusKm: [number(z.gt(0), z.lte(500)), 'a number above 0, up to 500'],
    sourceKey: [keyword, 'the key of a data source'],
    enabled: [z.boolean(), 'true or false'],
  },
  optional: { nameEn: NAME, sourceCode: CODE },
};

export const PROVIDER_FIELDS = {
  required: {
    id: ID,
    kind: KIND,
    displayName: NAME,
    regions: [z.array(text), 'a list of region ids, or ["nationwide"]'],
  },
  optional: {
    displayNameEn: NAME,
    iconKey: [text, 'text'],
    colour: [text.check(z.regex(/^#[0-9a-f]{6}$/i)), 'a colour such as "#00843F"'],
    sourceName: CODE,
    deepLinkScheme: [appLink.check(z.refine(isAppLink)), "a link in the app's own scheme, or null"],
    iosStoreUrl: [text.check(z.refine(isAppStoreUrl)), 'a URL on https://apps.apple.com/'],
    androidStoreUrl: [
      text.check(z.refine(isPlayStoreUrl)),
      'a URL on https://play.google.com/store/',
    ],
    fleetSizes: [
      z.record(id, orQuoted(z.int().check(z.gte(0), z.lte(MAX_ROWS)))),
      `{ "<region id>": a whole number up to ${MAX_ROWS} }`,
    ],
    frozenFeed: [
      z.object({
        since: time,
        rows: orQuoted(z.int()),
        sourceId: code,
        lat: number(),
        lng: number(),
      }),
      '{ "since" (an ISO time with its offset), "rows", "sourceId", "lat", "lng" }',
    ],
  },
};

const listOfUpTo = (most) => [
  z.array(z.unknown()).check(z.maxLength(most)),
  `a list of up to ${most}`,
];

export const CONFIG_FIELDS = {
  required: {
    version: [number(z.gte(0)), 'a number'],
    regions: listOfUpTo(MAX_CONFIG_REGIONS),
    providers: listOfUpTo(MAX_CONFIG_PROVIDERS),
  },
  optional: {},
};
