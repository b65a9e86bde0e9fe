import { fromMicros, stationLabel, stationM } from '@progress/domain';
import type { CellValue } from 'hucre';
import type { Database } from '../database/tables';
import { readSnapshot } from '../projects/projectLock';
import { fenceOf } from '../projects/projectView';
import { headingOf, propertyTitle, type FileRequest } from './heading';
import { siteClock } from './period';
import { moneyCells, toWorkbook, WRAPPED, type Column } from './sheet';
import { trailRows, type TrailRow } from './trailRows';
import { unitOf, WORDING } from './wording';

type Field<Row> = Column & { of: (row: Row) => CellValue };
type Position = Pick<TrailRow['photos'][number], 'lat' | 'lng' | 'accuracyM'>;
type PhotoRow = TrailRow['photos'][number] & Pick<TrailRow, 'propertyCode' | 'description' | 'sessionId'>;

const UUID_WIDTH = 38;
const HASH_WIDTH = 68;

const tableOf = <Row>(columns: Field<Row>[], rows: Row[]) => ({
  columns,
  rows: rows.map((row) => columns.map((column) => column.of(row))),
});

function positionFields({ project, language }: FileRequest): Field<Position>[] {
  const words = WORDING[language];
  const fence = fenceOf(project);
  const station = ({ lat, lng }: Position) => {
    const metres = lat === null || lng === null ? null : stationM(fence, { lat, lng });
    return metres === null ? null : stationLabel(metres);
  };
  const hasStations = stationM(fence, { lat: fence.siteLat, lng: fence.siteLng }) !== null;
  return [
    { title: words.latitude, width: 13, of: (row) => row.lat },
    { title: words.longitude, width: 13, of: (row) => row.lng },
    { title: words.accuracy, width: 11, of: (row) => row.accuracyM },
    ...(hasStations ? [{ title: words.station, width: 13, of: station }] : []),
  ];
}

function fieldsOf(request: FileRequest) {
  const { currency, timeZone } = request.project;
  const words = WORDING[request.language];
  const money = moneyCells(currency);
  const time = <Row>(title: string, at: (row: Row) => number | null): Field<Row> => ({
    title,
    width: 20,
    numFmt: 'yyyy-mm-dd hh:mm:ss',
    of: (row) => {
      const instant = at(row);
      return instant === null ? null : siteClock(instant, timeZone);
    },
  });
  const subject: Field<TrailRow | PhotoRow>[] = [
    { title: propertyTitle(request), width: 14, of: (row) => row.propertyCode },
    { title: words.description, width: 45, style: WRAPPED, of: (row) => row.description },
  ];
  const references: Field<TrailRow | PhotoRow>[] = [
    { title: words.session, width: UUID_WIDTH, of: (row) => row.sessionId },
    { title: words.entry, width: UUID_WIDTH, of: (row) => row.entryId },
  ];

  const figure: Field<TrailRow>[] = [
    time(words.postedAt, (row) => row.at),
    { title: words.kind, width: 14, of: (row) => words.kinds[row.kind] },
    { title: words.chapter, width: 22, of: (row) => row.chapter },
    { title: words.code, width: 12, of: (row) => row.code },
    ...subject,
    { title: words.unit, width: 10, of: (row) => unitOf(row, words) },
    { title: words.quantity, width: 13, of: (row) => fromMicros(row.valueMicros) },
    { title: words.amount, width: 19, numFmt: money.amountFormat, of: (row) => money.amount(row.amount) },
    { title: words.capturer, width: 22, of: (row) => row.capturerName },
    time(words.capturedAt, (row) => row.capturedAt),
    time(words.receivedAt, (row) => row.sentAt),
    ...positionFields(request),
    { title: words.approver, width: 22, of: (row) => row.approverName },
    time(words.approvedAt, (row) => row.approvedAt),
    { title: words.actor, width: 22, of: (row) => row.actorName },
    { title: words.note, width: 35, style: WRAPPED, of: (row) => row.note },
    { title: words.hashes, width: HASH_WIDTH, style: WRAPPED, of: (row) => hashesOf(row) },
    ...references,
  ];
  const photo: Field<PhotoRow>[] = [
    time(words.capturedAt, (row) => row.takenAt),
    ...subject,
    { title: words.source, width: 10, of: (row) => row.source && words.sources[row.source] },
    ...positionFields(request),
    { title: words.hash, width: HASH_WIDTH, of: (row) => row.sha256 },
    ...references,
  ];
  return { figure, photo };
}

const hashesOf = ({ photos }: TrailRow): string => photos.map((photo) => photo.sha256).join('\n');

/** A sheet of the ledger's figures with their evidence, and a sheet of the photos behind them. */
export async function trailFile(db: Database, request: FileRequest): Promise<Buffer> {
  const words = WORDING[request.language];
  const figures = await readSnapshot(db, (trx) => trailRows(trx, request.selection));
  const entries = new Map(figures.map((figure) => [figure.entryId, figure]));
  const photos = [...entries.values()].flatMap(({ photos, propertyCode, description, sessionId }) =>
    photos.map((photo) => ({ ...photo, propertyCode, description, sessionId })),
  );
  const heading = await headingOf(db, request, words.trail);
  const fields = fieldsOf(request);
  return toWorkbook([
    { name: words.trail, heading, ...tableOf(fields.figure, figures) },
    { name: words.photos, heading, ...tableOf(fields.photo, photos) },
  ]);
}
