import type { Project, StoredSession } from '@progress/api';
import { sessionSight } from '@progress/domain';
import { Alert, Anchor, Button, Stack } from '@mantine/core';
import { useCallback, useState } from 'react';
import { RefreshCw } from 'react-feather';
import { Link } from 'react-router';
import { useUser } from '../../app/context';
import { bringIntoView } from '../../components/bringIntoView';
import { EntryPhotoViewer } from '../../components/sessions/EntryPhotoViewer';
import { FlagNotes } from '../../components/sessions/FlagNotes';
import { useText } from '../../i18n';
import { DecisionCard } from './DecisionCard';
import { EntryCard, flagsOfEntry } from './EntryCard';
import { PositionsCard } from './PositionsCard';
import { proposeAll } from './proposal';
import classes from './session.module.css';
import { SessionHeader } from './SessionHeader';

export function SessionView({ session, project }: { session: StoredSession; project: Project }) {
  const t = useText();
  const user = useUser();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const [seenRevision, setSeenRevision] = useState(session.revision);
  const [typed, setTyped] = useState<Record<string, string>>({});
  const type = useCallback(
    (entryId: string, text: string) => setTyped((all) => ({ ...all, [entryId]: text })),
    [],
  );

  const inFull = sessionSight(project, user.id, session) === 'full';
  const open = session.status === 'sent' && session.mayReview && !project.archived;
  // A reload can bring a new revision at any moment. Nothing is decided until the reviewer has taken it up.
  const resent = open && session.revision !== seenRevision;
  const deciding = open && !resent;
  const standing = deciding ? typed : {};
  const explainedBelow = new Set(session.entries.flatMap(flagsOfEntry));

  function takeUpRevision() {
    setTyped({});
    setSeenRevision(session.revision);
  }

  return (
    <>
      <SessionHeader session={session} project={project} />
      {resent && (
        <Alert
          ref={bringIntoView}
          color="yellow"
          icon={<RefreshCw size={18} aria-hidden />}
          title={t('review.resent.title')}
        >
          {t('review.resent.explanation', { name: session.userName })}
          <Button display="block" mt="xs" onClick={takeUpRevision}>
            {t('review.resent.takeUp')}
          </Button>
        </Alert>
      )}
      <div className={classes.columns}>
        <Stack>
          {inFull && session.duplicatedFrom && (
            <Anchor
              component={Link}
              to={`/sessions/${session.duplicatedFrom}`}
              size="sm"
              fw={600}
              w="fit-content"
            >
              {t('review.corrects')}
            </Anchor>
          )}
          <FlagNotes flags={session.flags.filter((flag) => !explainedBelow.has(flag))} />
          {session.entries.map((entry) => (
            <EntryCard
              key={entry.id}
              project={project}
              session={session}
              entry={entry}
              inFull={inFull}
              typed={standing[entry.id]}
              onType={deciding ? type : undefined}
              onOpenPhoto={setOpenPhotoId}
            />
          ))}
        </Stack>
        <Stack className={classes.aside}>
          <DecisionCard
            session={session}
            project={project}
            proposal={proposeAll(session.entries, standing)}
            deciding={deciding}
            inFull={inFull}
          />
          <PositionsCard session={session} project={project} />
        </Stack>
      </div>
      <EntryPhotoViewer
        project={project}
        entries={openPhotoId ? session.entries.map((entry) => ({ sessionId: session.id, entry })) : []}
        openId={openPhotoId}
        onOpen={setOpenPhotoId}
      />
    </>
  );
}
