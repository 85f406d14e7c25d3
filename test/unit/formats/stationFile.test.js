import fc from 'fast-check';
import Papa from 'papaparse';
import { parseStationFile } from '../../../formats/stationFile.js';
import { LIMITS } from '../../../models/limits.js';

const PROPERTY_OPTIONS = { seed: 20270601, numRuns: 100 };

const parseFile = (content, fileName = 'stations.csv') =>
  parseStationFile({ fileName, bytes: new Uint8Array(Buffer.from(content)) });
const createRejection = (row, pattern) => ({
  stations: [],
  problems: [{ row, message: expect.stringMatching(pattern) }],
});
const getLabels = ({ stations }) => stations.map(({ routeName, name, order }) => [routeName, name, order]);

describe('CSV station files', () => {
  const CLEAN_TEXT = 'route,name,order,lat,lng\nNord,L’Étang,1,45.5,-75.25\nNord,007,2,45.75,-75.5\n';
  const EXPECTED_STATIONS = [
    { routeName: 'Nord', name: 'L’Étang', order: 1, lat: 45.5, lng: -75.25 },
    { routeName: 'Nord', name: '007', order: 2, lat: 45.75, lng: -75.5 },
  ];

  test.each([
    ['UTF-8', CLEAN_TEXT],
    ['UTF-8 with a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['UTF-16LE with tabs', Buffer.from(`\uFEFF${CLEAN_TEXT.replaceAll(',', '\t')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(CLEAN_TEXT.replace('’', '\x92'), 'latin1')],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['semicolons and decimal commas', `sep=;\n${CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')}`],
    ['a title and empty rows', `Owl route; spring, 2027\r\n\r\n${CLEAN_TEXT.replaceAll('\n', '\r\n,,,,\r')}`],
    ['a title with a quotation mark', `"North" route\n${CLEAN_TEXT}`],
    ['a repeated header', CLEAN_TEXT.replace('Nord,007', 'route,name,order,lat,lng\nNord,007')],
    [
      'other headers in another order',
      'LONGITUDE (DD),Stop #,Notes,Station Name,Latitude,Route\n-75.5,2,x,007,45.75,Nord\n-75.25,1,,L’Étang,45.5,NORD',
    ],
    [
      'hemisphere letters, minutes and exponents',
      "route,name,lat,lng\nNord,L’Étang,45°30'N,75.25° W\nNord,007,4.575E+01,W 75 30 00",
    ],
  ])('reads %s', (_, content) => {
    expect(parseFile(content)).toEqual({ stations: EXPECTED_STATIONS, problems: [] });
  });

  test.each(['utf8', 'latin1'])('decodes one accent at the end of a long %s file', (encoding) => {
    const text = `name,lat,lng\n${'The end of the road,45,-75\n'.repeat(500)}Café,45,-75`;
    expect(parseFile(Buffer.from(text, encoding)).stations.at(-1).name).toBe('Café');
  });

  test('sorts by route and numeric order, and generates names', () => {
    expect(getLabels(parseFile('route,stop_num,lat,lon\nB,10,1,1\nA,1,2,2\nB,9,3,3'))).toEqual([
      ['B', 'Station 9', 9],
      ['B', 'Station 10', 10],
      ['A', 'Station 1', 1],
    ]);
  });

  test('renumbers a route with a repeated order', () => {
    expect(getLabels(parseFile('order,lat,lng\n5,1,1\n5,2,2'))).toEqual([
      [null, 'Station 5', 1],
      [null, 'Station 5 (2)', 2],
    ]);
  });

  test.each([
    ['B,5030000,-75', /projected/],
    ['B,-122.5,45', /outside -90 to 90/],
    ['B,45,181', /outside -180 to 180/],
    ['B,0,0', /0, 0/],
    ['B,,-75', /latitude is missing/],
    ['B,45E,-75', /can't be read/],
    ['B,45,-75W', /can't be read/],
    ["B,45°75',-75", /can't be read/],
    ['B,45,5,-75,25', /more values than columns/],
    ['"B,45,-75', /quotation mark/],
    [`${'B'.repeat(121)},45,-75`, /up to 120/],
  ])('rejects the file for the row %s', (line, pattern) => {
    expect(parseFile(`Title\nname,lat,lng\nA,45,-75\n\n${line}\n`)).toEqual(createRejection(5, pattern));
  });

  test.each([
    ['', null, /empty/],
    ['PK\x03\x04\0', null, /not a text file/],
    ['name,lat,lng\n', null, /no stations/],
    ['A,45,-75', null, /"Latitude" or "Longitude"/],
    ['name,lat\nA,45', 1, /"Longitude"/],
    ['lat,lng,Lat\n1,2,3', 1, /Two columns/],
    ['order,lat,lng\n1.5,2,3', 2, /whole number/],
    ['Latitude (°N),Longitude (°W)\n45,75', 2, /minus sign/],
  ])('rejects the file %j', (text, row, pattern) => {
    expect(parseFile(text)).toEqual(createRejection(row, pattern));
  });

  test('enforces the station and size limits', () => {
    const text = `lat,lng\n${'45,-75\n'.repeat(LIMITS.stationsPerProject)}`;
    expect(parseFile(text).stations).toHaveLength(LIMITS.stationsPerProject);
    expect(parseFile(`${text}45,-75`)).toEqual(createRejection(null, /5,000 stations/));
    expect(parseFile(Buffer.alloc(LIMITS.importedFileBytes + 1))).toEqual(createRejection(null, /10 MB/));
  });

  test('reads back any stations with any delimiter', () => {
    const createDegrees = (limit) =>
      fc
        .integer({ min: -limit * 1e6, max: limit * 1e6 })
        .filter(Boolean)
        .map((value) => value / 1e6);
    const station = fc.record({
      name: fc.stringMatching(/^[A-Z0-9][a-z0-9é,;"'|]{0,12}$/),
      lat: createDegrees(90),
      lng: createDegrees(180),
    });
    fc.assert(
      fc.property(
        fc.array(station, { minLength: 1 }),
        fc.constantFrom(',', ';', '\t'),
        (stations, delimiter) => {
          expect(parseFile(Papa.unparse(stations, { delimiter })).stations).toMatchObject(stations);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('GPX and KML station files', () => {
  const createPlacemark = (name, coordinates = '-75.25,45.5,80') =>
    `<Placemark><name>${name}</name><Point><coordinates> ${coordinates} </coordinates></Point></Placemark>`;
  const createKmlFolder = (name, content) => `<Folder><name>${name}</name>${content}</Folder>`;
  const createKml = (content) =>
    `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
  const GPX_ROUTE =
    '<rte><name>Loop</name><rtept lat="1" lon="2"/><rtept lat="3" lon="4"><name>Gate</name></rtept></rte>';

  test('takes waypoints and ignores the route beside them', () => {
    const text = `<gpx><wpt lat="45.5" lon="-75.25"><name>007</name></wpt>${GPX_ROUTE}</gpx>`;
    expect(parseFile(text, 'a.GPX').stations).toEqual([
      { routeName: null, name: '007', order: 1, lat: 45.5, lng: -75.25 },
    ]);
  });

  test('takes named route points without waypoints, whatever the file name', () => {
    expect(getLabels(parseFile(`<gpx>${GPX_ROUTE}</gpx>`, 'download'))).toEqual([['Loop', 'Gate', 1]]);
  });

  test('takes point placemarks, with longitude first', () => {
    const line = '<Placemark><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark>';
    const text = createKml(createKmlFolder('My places', createPlacemark('<![CDATA[Mill & pond]]>') + line));
    expect(parseFile(text, 'a.kml').stations).toEqual([
      { routeName: null, name: 'Mill & pond', order: 1, lat: 45.5, lng: -75.25 },
    ]);
  });

  test('maps several KML folders to routes', () => {
    const text = createKml(
      createKmlFolder('East', createPlacemark('A')) + createKmlFolder('West', createPlacemark('')),
    );
    expect(getLabels(parseFile(text, 'a.kml'))).toEqual([
      ['East', 'A', 1],
      ['West', 'Station 1', 1],
    ]);
  });

  test.each([
    ['<gpx><wpt lat="1" lon="2"/><wpt lat="x" lon="2"/></gpx>', 2, /latitude "x"/],
    [createKml(createPlacemark('A', '445000,45')), 1, /projected/],
    ['<gpx><wpt lat="1" lon="2"/><wpt lat="3"', null, /damaged/],
    ['<gpx><wpt lat="1" lon="2"/>', null, /damaged/],
    ['<gpx><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>', null, /no waypoints/],
    ['<html></html>', null, /not a GPX, KML or CSV/],
  ])('rejects %s', (text, row, pattern) => {
    expect(parseFile(text, 'a.gpx')).toEqual(createRejection(row, pattern));
  });
});

test('returns either stations or problems for arbitrary bytes', () => {
  const prefix = fc.constantFrom('', 'name,lat,lng\n', '<gpx><wpt lat="1" lon="');
  fc.assert(
    fc.property(prefix, fc.uint8Array({ maxLength: 60 }), (text, bytes) => {
      const { stations, problems } = parseFile(Buffer.concat([Buffer.from(text), bytes]));
      expect(stations.length > 0).toBe(problems.length === 0);
    }),
    PROPERTY_OPTIONS,
  );
});
