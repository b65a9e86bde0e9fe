import { GENERAL_WORKS } from '@progress/api';
import { propertyKind } from '@progress/domain';
import type { Database, ProjectRow } from '../database/tables';
import { withinReach } from '../projects/propertyReach';
import { ledgerToDate, type Selection } from './selection';
import { WORDING, type Wording } from './wording';

/** What a downloaded file is about, and how it is worded. */
export interface FileRequest {
  project: ProjectRow;
  selection: Selection;
  from?: string;
  to?: string;
  language: keyof typeof WORDING;
}

export const propertyTitle = ({ project, language }: FileRequest): string =>
  WORDING[language].property[propertyKind(project.type)];

async function propertyNames(db: Database, selection: Selection, words: Wording): Promise<string[]> {
  const { projectId, access, propertyId } = selection;
  if (propertyId === GENERAL_WORKS) return [words.generalWorks];
  if (propertyId === undefined) return [];
  const rows = await db
    .selectFrom('property')
    .select('code')
    .where('projectId', '=', projectId)
    .where(withinReach('property.id', access, propertyId))
    .execute();
  return rows.map((row) => row.code);
}

/** Only someone with figures that the caller can see is named. */
async function capturerNames(db: Database, selection: Selection): Promise<string[]> {
  if (selection.userId === undefined) return [];
  const rows = await ledgerToDate(db, selection)
    .innerJoin('user', 'user.id', 'ledger.capturerId')
    .select('user.displayName')
    .limit(1)
    .execute();
  return rows.map((row) => row.displayName);
}

/** The lines above a table, which say exactly what it covers. */
export async function headingOf(db: Database, request: FileRequest, title: string): Promise<string[]> {
  const { project, selection, from, to } = request;
  const words = WORDING[request.language];
  return [
    `${title}: ${project.name}`,
    `${words.dates}: ${from ?? words.fromStart} – ${to ?? words.untilNow}`,
    `${words.currency}: ${project.currency} · ${words.timeZone}: ${project.timeZone}`,
    ...(await propertyNames(db, selection, words)).map((name) => `${propertyTitle(request)}: ${name}`),
    ...(await capturerNames(db, selection)).map((name) => `${words.capturer}: ${name}`),
  ];
}
