// Each reader returns `{records, problems}`. A record's `values` are the texts of route, name, order, lat, lng.
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { formatInteger } from '../models/labels.js';
import { LIMITS } from '../models/limits.js';
import { readCsvTable } from './csvReader.js';
import { normalizeText, rejectFile } from './textFile.js';

const LIMIT_MESSAGE = `A file can hold up to ${formatInteger(LIMITS.stationsPerProject)} stations. Split this one.`;

const STATION_NOUNS = ['station', 'stop', 'point', 'site', 'plot', 'waypoint', 'location'];
const appendToNouns = (...suffixes) =>
  suffixes.flatMap((suffix) => STATION_NOUNS.map((noun) => noun + suffix));

const getCoordinateHeaders = (...names) =>
  names.flatMap((name) => [
    ...['', 'decimal', 'dec', 'gps', ...STATION_NOUNS].map((prefix) => prefix + name),
    ...['dd', 'deg', 'degrees', 'decimal', 'wgs84'].map((suffix) => name + suffix),
  ]);

const COLUMNS = {
  route: {
    headers: [
      'routename',
      'route',
      'transect',
      'transectname',
      'routeid',
      'transectid',
      'routenumber',
      'routenum',
      'routeno',
    ],
  },
  name: {
    headers: [
      ...appendToNouns('name'),
      'name',
      ...appendToNouns('', 'id', 'code'),
      'nom',
      'label',
      'title',
      'id',
    ],
  },
  order: {
    headers: [
      'order',
      ...appendToNouns('order', 'number', 'num', 'no'),
      'sortorder',
      'sequence',
      'seq',
      'number',
      'ordre',
    ],
  },
  // Northing and easting are matched so that projected coordinates are refused with their cause.
  lat: {
    label: 'Latitude',
    required: true,
    headers: [...getCoordinateHeaders('latitude', 'lat'), 'y', 'pointy', 'ycoord', 'northing', 'utmnorthing'],
  },
  lng: {
    label: 'Longitude',
    required: true,
    headers: [
      ...getCoordinateHeaders('longitude', 'lng', 'lon', 'long'),
      'x',
      'pointx',
      'xcoord',
      'easting',
      'utmeasting',
    ],
  },
};

export const readCsvStations = (text) =>
  readCsvTable(text, {
    columns: COLUMNS,
    maxRecords: LIMITS.stationsPerProject,
    limitMessage: LIMIT_MESSAGE,
  });

const getChildren = (element, localName) =>
  Array.from(element.childNodes).filter((node) => node.localName === localName);
const getChildText = (element, localName) => getChildren(element, localName)[0]?.textContent ?? '';
const getDescendants = (element, localName) => Array.from(element.getElementsByTagNameNS('*', localName));

const getGpxValues = (point, route = '') => ({
  route,
  name: getChildText(point, 'name'),
  lat: point.getAttribute('lat') ?? '',
  lng: point.getAttribute('lon') ?? '',
});

/** Waypoints are the stations. Without any, named route points are; unnamed ones only shape the line. */
function getGpxPoints(root) {
  const waypoints = getChildren(root, 'wpt');
  if (waypoints.length > 0) return waypoints.map((waypoint) => getGpxValues(waypoint));
  return getChildren(root, 'rte').flatMap((route) => {
    const routeName = getChildText(route, 'name');
    return getChildren(route, 'rtept')
      .map((point) => getGpxValues(point, routeName))
      .filter(({ name }) => name.trim() !== '');
  });
}

/** Point placemarks are the stations. Folders are routes when the points are in more than one. */
function getKmlPoints(root) {
  const folderNames = new Map(
    getDescendants(root, 'Folder').map((folder) => [folder, getChildText(folder, 'name')]),
  );
  const points = getDescendants(root, 'Placemark').flatMap((placemark) =>
    getDescendants(placemark, 'Point').map((point) => {
      const coordinates = getChildText(point, 'coordinates');
      const components = coordinates.split(',');
      // More than longitude, latitude and altitude means decimal commas; the whole text then fails validation.
      const [lng, lat = ''] = components.length > 3 ? [coordinates, coordinates] : components;
      return {
        route: folderNames.get(placemark.parentNode) ?? '',
        name: getChildText(placemark, 'name'),
        lat,
        lng,
      };
    }),
  );
  const hasRoutes = points.some((point) => point.route !== points[0].route);
  return hasRoutes ? points : points.map((point) => ({ ...point, route: '' }));
}

const POINT_READERS = new Map([
  ['gpx', getGpxPoints],
  ['kml', getKmlPoints],
]);

/** Reads the DOM directly, since a GeoJSON conversion drops a point with unreadable coordinates silently. */
export function readXmlStations(text) {
  // Counting tags refuses an oversized file before its DOM is built.
  if (text.match(/<(?:wpt|Point)[\s>]/g)?.length > LIMITS.stationsPerProject) {
    return rejectFile(LIMIT_MESSAGE);
  }
  let root;
  try {
    root = new DOMParser({ onError: onErrorStopParsing }).parseFromString(
      text.trim(),
      'text/xml',
    ).documentElement;
  } catch {
    return rejectFile('This GPX or KML file is damaged or incomplete. Export it again.');
  }
  const getPoints = POINT_READERS.get(root.localName);
  if (!getPoints) return rejectFile('This is not a GPX, KML or CSV file.');
  const points = getPoints(root);
  if (points.length > LIMITS.stationsPerProject) return rejectFile(LIMIT_MESSAGE);
  if (points.length === 0) {
    return rejectFile('This file has no waypoints or placemarks. Tracks and shapes are not stations.');
  }
  const records = points.map((point, index) => ({
    row: index + 1,
    values: Object.fromEntries(Object.entries(point).map(([field, value]) => [field, normalizeText(value)])),
  }));
  return { records, problems: [] };
}
