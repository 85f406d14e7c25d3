import { parseDecimal } from '../models/parseDecimal.js';
import { latitudeSchema, longitudeSchema } from '../models/primitiveSchemas.js';
import { MAX_NUMBER_LENGTH, parseNumber } from './cellValues.js';
import { quoteValue } from './textFile.js';

const AXES = {
  lat: {
    noun: 'latitude',
    hemispheres: 'NS',
    schema: latitudeSchema,
    range: '-90 to 90',
    example: '45.4215',
  },
  lng: {
    noun: 'longitude',
    hemispheres: 'EW',
    schema: longitudeSchema,
    range: '-180 to 180',
    example: '-75.6972',
  },
};

/** A magnitude above this is in metres or feet. */
const PROJECTED_THRESHOLD = 1000;

const SEXAGESIMAL_PATTERN =
  /^([-−]?)(\d{1,3}) ?[°º ] ?([\d.,]+) ?(?:['′’ ] ?(?:([\d.,]+) ?(?:["″”]|'')?)?)?$/;

function parseAngle(text) {
  if (text.length > MAX_NUMBER_LENGTH) return NaN;
  const [, sign, degrees, minutes, seconds = '0'] = SEXAGESIMAL_PATTERN.exec(text) ?? [];
  if (!degrees) return parseNumber(text.replace(/ ?[°º]$/, ''));
  if (parseDecimal(minutes) >= 60 || parseDecimal(seconds) >= 60) return NaN;
  const magnitude = Number(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return Number((sign ? -magnitude : magnitude).toFixed(7));
}

/** Returns NaN for a hemisphere letter of the other axis, or one combined with a minus sign. */
function parseDegrees(text, hemispheres) {
  const [hemisphere = ''] = /^[NSEW]|[NSEW]$/i.exec(text) ?? [];
  const angle = parseAngle(text.replace(hemisphere, '').trim());
  if (!hemisphere) return angle;
  const sign = [1, -1][hemispheres.indexOf(hemisphere.toUpperCase())];
  return sign && angle >= 0 ? sign * angle : NaN;
}

/** Matches a column header such as "Longitude (°W)", under which an unsigned number is ambiguous. */
const NEGATIVE_HEMISPHERE_HEADER = /[([]\s*(°|deg\w*)?\s*(S|W|south|west)\s*[)\]]/i;

/** Parses one coordinate from the column `header`; `axis` is `lat` or `lng`. Returns `{value}` or `{message}`. */
export function parseCoordinate(text, axis, header = '') {
  const { noun, hemispheres, schema, range, example } = AXES[axis];
  if (text === '') return { message: `The ${noun} is missing.` };
  const value = parseDegrees(text, hemispheres);
  const subject = `The ${noun} ${quoteValue(text)}`;
  if (value > 0 && NEGATIVE_HEMISPHERE_HEADER.test(header)) {
    return {
      message: `${subject} is in the column ${quoteValue(header)}. Write south and west with a minus sign.`,
    };
  }
  if (schema.safeParse(value).success) return { value };
  if (Number.isNaN(value)) {
    return { message: `${subject} can't be read. Use decimal degrees, such as ${example}.` };
  }
  if (Math.abs(value) > PROJECTED_THRESHOLD) {
    return {
      message: `${subject} looks like a projected coordinate, such as UTM. Convert it to decimal degrees (WGS 84).`,
    };
  }
  return { message: `${subject} is outside ${range}. Check that latitude and longitude are not swapped.` };
}
