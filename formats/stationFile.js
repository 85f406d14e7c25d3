import { nameSchema } from '../models/primitiveSchemas.js';
import { getSeparatorHint, isMissingValue, parseWholeNumber } from './cellValues.js';
import { parseCoordinate } from './coordinates.js';
import { readCsvStations, readXmlStations } from './stationRecords.js';
import { parseTextFile, quoteValue } from './textFile.js';

const MAX_ORDER = 1000000;

const getNameMessage = (name) => name && nameSchema.safeParse(name).error?.issues[0].message;

function parseStation(values, headers) {
  const lat = parseCoordinate(values.lat, 'lat', headers?.lat);
  const lng = parseCoordinate(values.lng, 'lng', headers?.lng);
  const order = isMissingValue(values.order) ? null : parseWholeNumber(values.order);
  const isValidOrder = order === null || (Number.isInteger(order) && order >= 0 && order <= MAX_ORDER);
  const messages = [
    lat.message,
    lng.message,
    lat.value === 0 && lng.value === 0 && 'The position is 0, 0, which usually means that it is missing.',
    !isValidOrder &&
      `The order ${quoteValue(values.order)} must be a whole number, such as 3.${getSeparatorHint(values.order)}`,
    getNameMessage(values.name),
    getNameMessage(values.route),
  ].filter(Boolean);
  return {
    station: { routeName: values.route || null, name: values.name, order, lat: lat.value, lng: lng.value },
    messages,
  };
}

/** Sorts one route and fills in missing orders and names. Repeated orders renumber the route from 1. */
function completeRoute(stations) {
  let previousOrder = 0;
  const sortedStations = stations
    .map((station, index) => {
      previousOrder = station.order ?? previousOrder + 1;
      return { ...station, order: previousOrder, index };
    })
    .sort((left, right) => left.order - right.order || left.index - right.index);
  const hasUniqueOrders = new Set(sortedStations.map(({ order }) => order)).size === stations.length;
  let occurrence = 0;
  return sortedStations.map(({ routeName, name, order, lat, lng }, index) => {
    occurrence = order === sortedStations[index - 1]?.order ? occurrence + 1 : 1;
    const generatedName = occurrence === 1 ? `Station ${order}` : `Station ${order} (${occurrence})`;
    return { routeName, name: name || generatedName, order: hasUniqueOrders ? order : index + 1, lat, lng };
  });
}

/** Route names that differ only in letter case are one route, spelled as in its first row. */
function groupByRoute(stations) {
  const stationsByRoute = new Map();
  for (const station of stations) {
    const key = station.routeName?.toLowerCase();
    const routeStations = stationsByRoute.get(key);
    if (routeStations) routeStations.push({ ...station, routeName: routeStations[0].routeName });
    else stationsByRoute.set(key, [station]);
  }
  return [...stationsByRoute.values()];
}

/**
 * Parses a CSV, GPX or KML file into `{stations, problems}`; `stations` is empty if there is any problem. A
 * problem's `row` is the spreadsheet row, the point's number in a GPX or KML file, or null for the whole file.
 */
export function parseStationFile({ fileName, bytes }) {
  const { records, problems, headers } = parseTextFile(bytes, (text) => {
    const isXml = /\.(gpx|kml)$/i.test(fileName) || text.trimStart().startsWith('<');
    return isXml ? readXmlStations(text) : readCsvStations(text);
  });
  const stations = records.map(({ row, values }) => {
    const { station, messages } = parseStation(values, headers);
    problems.push(...messages.map((message) => ({ row, message })));
    return station;
  });
  if (problems.length > 0) {
    return { stations: [], problems: problems.sort((left, right) => left.row - right.row) };
  }
  if (stations.length === 0) {
    return { stations, problems: [{ row: null, message: 'This file has a header row but no stations.' }] };
  }
  return { stations: groupByRoute(stations).flatMap(completeRoute), problems };
}
