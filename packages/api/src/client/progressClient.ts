import type { Tokens } from '../schemas/accounts';
import type { Bundle } from '../schemas/bundle';
import type { Project } from '../schemas/projects';
import type {
  ItemEvent,
  PhotoReceipt,
  PhotoSize,
  SendReceipt,
  SessionRecord,
  StoredSession,
} from '../schemas/sessions';

export interface Transfer {
  signal?: AbortSignal;
  /** `total` is null where the other side does not say. */
  onProgress?: (bytes: number, total: number | null) => void;
}

/** Where a phone's copy of a project stands. */
interface BundleVersion {
  cursor: string;
  etag: string | null;
}

export interface PhotoAddress {
  sessionId: string;
  photoId: string;
}

/** All that the phone asks of a server. Every call throws `ApiError` or `NetworkError`. */
export interface ProgressClient {
  /** Later calls are made as this user. */
  signIn(email: string, password: string): Promise<Tokens>;
  signOut(transfer?: Transfer): Promise<void>;
  /** It revokes the user's tokens, so sign in again afterwards. */
  changePassword(currentPassword: string, newPassword: string): Promise<void>;
  listProjects(transfer?: Transfer): Promise<Project[]>;
  /** The whole project, or what changed since `known`; null when nothing did. */
  getBundle(
    projectId: string,
    known: BundleVersion | null,
    transfer?: Transfer,
  ): Promise<{ bundle: Bundle; etag: string | null } | null>;
  getOwnSessions(
    projectId: string,
    sessionIds: readonly string[],
    transfer?: Transfer,
  ): Promise<StoredSession[]>;
  getItemHistory(projectId: string, itemId: string): Promise<ItemEvent[]>;
  getPhoto(photo: PhotoAddress, size: PhotoSize, transfer?: Transfer): Promise<Uint8Array<ArrayBuffer>>;
  /** `path` names the JPEG for the uploader that the client was given. */
  uploadPhoto(
    photo: PhotoAddress & { projectId: string; path: string },
    transfer?: Transfer,
  ): Promise<PhotoReceipt>;
  sendSession(sessionId: string, record: SessionRecord, transfer?: Transfer): Promise<SendReceipt>;
}

export type TokenPair = Pick<Tokens, 'token' | 'refreshToken'>;

export interface TokenKeeper {
  read(): Promise<TokenPair | null>;
  write(tokens: TokenPair): Promise<void>;
}

/** PUTs a stored file. It resolves on any status, and rejects only when no reply comes. */
export type FileUploader = (request: {
  path: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}) => Promise<{ status: number; body: string }>;
